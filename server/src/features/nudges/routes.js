export function addNudgeRoutes() {}
