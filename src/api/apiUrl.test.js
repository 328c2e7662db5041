import { requireHttpsUrl } from './apiUrl';

test('an HTTPS address is accepted', () => {
  expect(requireHttpsUrl('https://api.example.com')).toBe('https://api.example.com');
});

test.each(['http://api.example.com', 'api.example.com', '', undefined])(
  'the address %p is refused',
  (apiUrl) => {
    expect(() => requireHttpsUrl(apiUrl)).toThrow('EXPO_PUBLIC_API_URL must start with https://');
  },
);

test('the phone entry does not start with an HTTP address', () => {
  process.env.EXPO_PUBLIC_API_URL = 'http://api.example.com';
  jest.doMock('@/adapters', () => ({}));
  jest.doMock('@/App', () => ({}));

  expect(() => require('../../index')).toThrow('received "http://api.example.com"');
});
