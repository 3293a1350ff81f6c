export const BEST_RANK = 5;

export const RANK_NAMES = {
  1: 'Quiet luck',
  2: 'Budding luck',
  3: 'Good luck',
  4: 'Shining luck',
  5: 'Superstar luck',
};

/** @param {number} rank */
export const rankText = (rank) => `Rank ${rank} of ${BEST_RANK}`;

/** @param {import('./history').Reading} reading */
export const spokenReading = ({ rank, message, luckyColorName, luckyItem }) =>
  `${RANK_NAMES[rank]}. ${rankText(rank)}. ${message} ` +
  `Lucky colour: ${luckyColorName}. Lucky item: ${luckyItem}.`;
