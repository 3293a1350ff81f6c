export const puzzleCases = {};
