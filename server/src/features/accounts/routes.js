export function addAccountRoutes() {}
