/** 53 random bits, in two draws because one `Math.random()` need not hold that many. */
export const randomSeed = () =>
  Math.floor(Math.random() * 2 ** 26) * 2 ** 27 + Math.floor(Math.random() * 2 ** 27);
