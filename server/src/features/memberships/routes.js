export function addMembershipRoutes() {}
