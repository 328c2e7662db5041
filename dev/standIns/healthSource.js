export const healthSource = {};
