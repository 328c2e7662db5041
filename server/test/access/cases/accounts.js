import { MANAGERS, SIGNED_IN_USERS } from '../accessTable.js';

const NON_MANAGERS = SIGNED_IN_USERS.filter((name) => !MANAGERS.includes(name));

export const accountCases = [
  {
    operationId: 'logOut',
    allowed: SIGNED_IN_USERS,
    sendRequest: (api) => api.post('/auth/logout'),
  },
  {
    operationId: 'setPassword',
    allowed: SIGNED_IN_USERS,
    sendRequest: (api) => api.put('/me/password').send({ password: 'correct horse' }),
  },
  {
    operationId: 'getProfile',
    allowed: SIGNED_IN_USERS,
    sendRequest: (api) => api.get('/me'),
  },
  {
    operationId: 'updateProfile',
    allowed: SIGNED_IN_USERS,
    sendRequest: (api) => api.patch('/me').send({ sport: 'Rowing' }),
  },
  {
    operationId: 'exportAccount',
    allowed: SIGNED_IN_USERS,
    sendRequest: (api) => api.get('/me/export'),
  },
  {
    operationId: 'registerPushToken',
    allowed: SIGNED_IN_USERS,
    sendRequest: (api) => api.put('/me/push-token').send({ token: 'device', platform: 'ios' }),
  },
  {
    operationId: 'deleteAccount',
    allowed: NON_MANAGERS,
    refusal: 'MANAGER_REQUIRED',
    sendRequest: (api) => api.delete('/me'),
  },
  {
    operationId: 'leaveClub',
    allowed: NON_MANAGERS,
    refusal: 'MANAGER_REQUIRED',
    sendRequest: (api) => api.delete('/me/membership'),
  },
];
