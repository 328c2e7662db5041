import { SIGNED_IN_USERS } from '../accessTable.js';

export const accountCases = [
  {
    operationId: 'logOut',
    allowed: SIGNED_IN_USERS,
    sendRequest: (api) => api.post('/auth/logout'),
  },
];
