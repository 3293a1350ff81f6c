const song = (id, title, details) => ({
  id,
  title,
  talentIds: [],
  shopUrl: `https://shop.example/${id}`,
  ...details,
});

export const PARADE = song('parade', 'ホシゾラ☆パレード', {
  unitId: 'day',
  releaseDate: '2027-02-05',
});
export const CAFE = song('cafe', 'Café★Étoile', {
  unitId: 'night',
  talentIds: ['blue'],
  releaseDate: '2026-12-24',
  streamLinkUrl: 'https://stream.example/cafe',
});
export const LULLABY = song('lullaby', 'Lullaby', {
  unitId: 'night',
  talentIds: ['black'],
  releaseDate: '2027-04-01',
});
/** No unit, no date, an unknown talent and links that must never open. */
export const STRAY = song('stray', 'Stray', {
  talentIds: ['nobody'],
  shopUrl: 'javascript:alert(1)',
  streamLinkUrl: 'javascript:alert(2)',
});

export const SONGS = [STRAY, CAFE, PARADE, LULLABY];
