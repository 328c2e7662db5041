import axios, { AxiosError } from 'axios';

import { createHttpClient, isTransientError } from './httpClient';

const API_URL = 'https://api.example.com';

function stubTransport(handleRequest) {
  axios.defaults.adapter = jest.fn(handleRequest);
  return axios.defaults.adapter;
}

function stubFailure(code, response) {
  stubTransport(async (config) => {
    throw new AxiosError('Request failed', code, config, null, response);
  });
}

test('a request carries the token as a bearer header', async () => {
  const adapter = stubTransport(async () => ({ status: 204 }));

  await createHttpClient({ apiUrl: API_URL, token: 'secret' }).get('/me');

  expect(adapter.mock.calls[0][0].headers.Authorization).toBe('Bearer secret');
});

test('a request without a token has no Authorization header', async () => {
  const adapter = stubTransport(async () => ({ status: 204 }));

  await createHttpClient({ apiUrl: API_URL }).post('/auth/magic');

  expect(adapter.mock.calls[0][0].headers.Authorization).toBeUndefined();
});

test('a request has a timeout of 15 seconds', async () => {
  const adapter = stubTransport(async () => ({ status: 204 }));

  await createHttpClient({ apiUrl: API_URL }).get('/me');

  expect(adapter.mock.calls[0][0].timeout).toBe(15_000);
});

test.each([
  ['a timeout', 'TIMEOUT', AxiosError.ETIMEDOUT, undefined],
  ['a lost connection', 'NETWORK_ERROR', AxiosError.ERR_NETWORK, undefined],
  [
    "a proxy's error page",
    'INTERNAL_ERROR',
    AxiosError.ERR_BAD_RESPONSE,
    { status: 502, data: '<html>' },
  ],
])('%s rejects with %s', async (_cause, expectedCode, axiosCode, response) => {
  stubFailure(axiosCode, response);

  const request = createHttpClient({ apiUrl: API_URL }).get('/me');

  await expect(request).rejects.toMatchObject({ code: expectedCode });
});

test("Android's network error after 15 seconds rejects with TIMEOUT", async () => {
  stubTransport(async (config) => {
    jest.advanceTimersByTime(15_000);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  });

  const request = createHttpClient({ apiUrl: API_URL }).get('/me');

  await expect(request).rejects.toMatchObject({ code: 'TIMEOUT' });
});

test("a refusal rejects with the server's code and field errors", async () => {
  const data = { code: 'VALIDATION_FAILED', fieldErrors: { email: 'INVALID' } };
  stubFailure(AxiosError.ERR_BAD_REQUEST, { status: 400, data });

  const request = createHttpClient({ apiUrl: API_URL }).post('/auth/magic');

  await expect(request).rejects.toMatchObject({ status: 400, ...data });
});

test.each([
  [undefined, true],
  [408, true],
  [429, true],
  [503, true],
  [400, false],
  [404, false],
])('status %p is transient: %p', (status, isExpectedTransient) => {
  expect(isTransientError({ status })).toBe(isExpectedTransient);
});
