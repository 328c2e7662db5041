export function addTaskBatchRoutes() {}
