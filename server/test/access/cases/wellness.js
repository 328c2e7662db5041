export const wellnessCases = [];
