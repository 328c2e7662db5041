export const metricOperationTypes = {};
