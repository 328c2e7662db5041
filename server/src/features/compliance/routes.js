export function addComplianceRoutes() {}
