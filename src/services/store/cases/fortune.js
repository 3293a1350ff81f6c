export const fortuneCases = {};
