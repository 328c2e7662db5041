export function addSquadRoutes() {}
