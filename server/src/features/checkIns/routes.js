export function addCheckInRoutes() {}
