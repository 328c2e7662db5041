export const complianceHandlers = {};
