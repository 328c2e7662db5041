export const metricHandlers = {};
