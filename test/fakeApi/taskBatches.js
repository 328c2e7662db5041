export const taskBatchHandlers = {};
