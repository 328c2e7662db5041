export function addPublicClubRoutes() {}
export function addClubRoutes() {}
