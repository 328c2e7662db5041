export function addMetricRoutes() {}
