import { REACTIONS, poseAt, restingPose } from './motion';

const CALM = { feeling: 'calm', still: false, reaction: null, since: 0 };

it('starts from the pose of the flat drawing', () => {
  expect(poseAt({ ...CALM, feeling: 'glum', since: 5000, now: 5000 })).toEqual(restingPose('glum'));
});

it('blinks briefly every few seconds', () => {
  const minute = Array.from(
    { length: 1800 },
    (_, frame) => poseAt({ ...CALM, now: (frame * 1000) / 30 }).eyes,
  );
  const blinks = minute.filter((eyes, frame) => eyes === 'shut' && minute[frame - 1] !== 'shut');

  expect(blinks.length).toBeGreaterThan(12);
  expect(minute.filter((eyes) => eyes === 'shut').length / minute.length).toBeLessThan(0.06);
});

it.each(Object.keys(REACTIONS))('moves for a %s, with no jump at either end', (kind) => {
  const movement = (now, reaction) => ({
    ...poseAt({ ...CALM, now, reaction }),
    eyes: null,
    mouth: null,
  });
  const reaction = { kind, startedAt: 1000 };
  const end = 1000 + REACTIONS[kind].duration;

  expect(movement(1000, reaction)).toEqual(movement(1000, null));
  expect(movement(1200, reaction)).not.toEqual(movement(1200, null));
  expect(movement(end, reaction)).toEqual(movement(end, null));
});
