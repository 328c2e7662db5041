export const checkInHandlers = {};
