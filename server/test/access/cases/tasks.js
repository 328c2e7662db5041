export const taskCases = [];
