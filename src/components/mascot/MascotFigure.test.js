import { act, render, screen } from '@testing-library/react-native';
import { processColor } from 'react-native';
import { installViro, removeViro } from '../../../test/fakes/viro';
import { MascotFigure } from './MascotFigure';

jest.mock('react-native/Libraries/ReactNative/requireNativeComponent', () => ({
  __esModule: true,
  default: require('../../../test/fakes/viro').requireNativeComponent,
}));

const MASCOT = {
  seed: 271828182845904,
  grownWith: [],
  feeling: 'calm',
  size: 240,
  live: true,
  backdrop: '#ffe3f0',
};
const figure = (props) => <MascotFigure {...MASCOT} {...props} />;
const layer = (name) => screen.queryByTestId(`mascot-${name}`, { includeHiddenElements: true });
const hosts = (type) => screen.UNSAFE_root.findAll((node) => node.type === type);
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

const drawing = () =>
  hosts('RNSVGPath')
    .map(({ props }) => props.d)
    .join();
const shownParts = () =>
  hosts('VRTViewContainer')
    .map(({ props }) => props.visible)
    .join();
const posture = () =>
  JSON.stringify(hosts('VRTViewContainer').map(({ props }) => [props.scale, props.rotation]));

function drawFirstFrames() {
  const animated = hosts('VRTViewContainer').find(({ props }) => props.animation?.run);
  act(() => animated.props.onAnimationFinishViro({}));
}

async function renderIn3d(props) {
  render(figure(props));
  await pass(500);
  drawFirstFrames();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe('without Viro', () => {
  it('stays flat, hidden from screen readers, and reports nothing', async () => {
    const error = jest.spyOn(console, 'error');
    render(figure());
    await pass(5000);

    expect(layer('flat')).not.toBeNull();
    expect(layer('3d')).toBeNull();
    expect(screen.queryByTestId('mascot-flat')).toBeNull();
    expect(error).not.toHaveBeenCalled();
  });

  it('looks different for each feeling', () => {
    const drawings = ['happy', 'calm', 'hungry', 'glum'].map((feeling) => {
      render(figure({ feeling }));
      return drawing();
    });
    expect(new Set(drawings).size).toBe(4);
  });

  it('plays each reaction once', async () => {
    render(figure());
    const atRest = drawing();
    screen.rerender(figure({ reaction: { kind: 'pat', id: 1 } }));
    expect(drawing()).not.toBe(atRest);

    await pass(1000);
    screen.rerender(figure({ reaction: { kind: 'pat', id: 1 } }));
    expect(drawing()).toBe(atRest);

    screen.rerender(figure({ reaction: { kind: 'pat', id: 2 } }));
    expect(drawing()).not.toBe(atRest);
  });

  it('plays a reaction that it mounts with', async () => {
    render(figure({ reaction: { kind: 'grow', id: 0 } }));
    const celebrating = drawing();
    await pass(2000);
    expect(drawing()).not.toBe(celebrating);
  });
});

describe('with Viro', () => {
  let viro;
  beforeEach(() => {
    // Viro logs a line when it is imported.
    jest.spyOn(console, 'log').mockImplementation(() => {});
    viro = installViro();
  });
  afterEach(() => {
    screen.unmount();
    removeViro();
    expect(viro.refusals).toEqual([]);
  });

  it('is flat until the 3D view has drawn', async () => {
    render(figure());
    expect(layer('3d')).toBeNull();
    await pass(500);
    expect(layer('3d')).not.toBeNull();
    expect(layer('flat')).not.toBeNull();

    drawFirstFrames();
    expect(layer('flat')).toBeNull();
  });

  it('grows through every stage in 3D', async () => {
    await renderIn3d();
    const vertexCounts = [[], ['night'], ['night', 'play'], ['night', 'play', 'reader']].map(
      (grownWith) => {
        screen.rerender(figure({ grownWith }));
        return hosts('VRTGeometry').flatMap(({ props }) => props.vertices).length;
      },
    );
    expect(new Set(vertexCounts).size).toBe(4);
    expect(layer('flat')).toBeNull();
  });

  it('paints the backdrop, and follows a change of colour', async () => {
    await renderIn3d();
    screen.rerender(figure({ backdrop: '#123456' }));
    const [name] = hosts('VRTQuad')[0].props.materials;
    expect(viro.materials.get(name).diffuseColor).toBe(processColor('#123456'));
  });

  it('breathes and reacts without sending its geometry again', async () => {
    await renderIn3d();
    const [uploads, before, face] = [viro.geometryUploads, posture(), shownParts()];
    await pass(500);
    expect(posture()).not.toBe(before);

    screen.rerender(figure({ grownWith: [], reaction: { kind: 'pat', id: 1 } }));
    expect(shownParts()).not.toBe(face);
    expect(viro.geometryUploads).toBe(uploads);
  });

  it('changes only its expression when still', async () => {
    await renderIn3d({ still: true });
    const [before, face] = [posture(), shownParts()];
    screen.rerender(figure({ still: true, reaction: { kind: 'pat', id: 1 } }));
    await pass(300);

    expect(posture()).toBe(before);
    expect(shownParts()).not.toBe(face);
  });

  it('runs nothing while not live, and comes back after the materials were cleared', async () => {
    await renderIn3d();
    screen.rerender(figure({ live: false }));
    await pass(5000);
    expect(layer('3d')).toBeNull();
    expect(layer('flat')).not.toBeNull();
    expect(jest.getTimerCount()).toBe(0);

    viro.materials.clear();
    screen.rerender(figure());
    await pass(500);
    drawFirstFrames();
    expect(layer('flat')).toBeNull();
  });

  it('goes back to flat when Viro throws', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    await renderIn3d();
    jest.spyOn(viro.materials, 'set').mockImplementation(() => {
      throw new Error('No GL context');
    });
    screen.rerender(figure({ grownWith: ['play'] }));

    expect(layer('3d')).toBeNull();
    expect(layer('flat')).not.toBeNull();
  });
});
