export const taskAssignmentHandlers = {};
