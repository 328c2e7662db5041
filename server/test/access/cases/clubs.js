export const clubCases = [];
