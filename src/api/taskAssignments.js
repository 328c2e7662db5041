export const taskOperationTypes = {};

export function storeOpenAssignments() {}
