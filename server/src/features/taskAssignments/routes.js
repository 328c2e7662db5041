export function addTaskAssignmentRoutes() {}
