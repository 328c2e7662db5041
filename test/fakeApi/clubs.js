export const clubHandlers = {};
