export const checkInOperationTypes = {};
