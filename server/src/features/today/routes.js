export function addTodayRoutes() {}
