export function addTeamRoutes() {}
