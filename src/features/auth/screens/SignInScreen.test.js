import { screen } from '@testing-library/react-native';

import { buildProfile } from '../../../../test/factories';
import { PASSWORD } from '../../../../test/fakeApi/accounts';
import {
  fillField,
  getTabTitles,
  pressButton,
  renderApp,
  setOnline,
} from '../../../../test/renderApp';

async function openSignIn() {
  const profile = buildProfile({ role: 'coach', teams: [], email: 'ana@example.com' });
  const app = await renderApp({ profile, isSignedIn: false });
  await pressButton('Sign in');
  return app;
}

async function submitCredentials(email, password) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

test('" Ana@Example.COM " signs in as ana@example.com', async () => {
  await openSignIn();

  await submitCredentials(' Ana@Example.COM ', PASSWORD);

  expect(getTabTitles()).toContain('Squad');
});

test('a wrong password is explained and the form keeps the address', async () => {
  await openSignIn();

  await submitCredentials('ana@example.com', 'wrong password');

  expect(screen.getByText('Wrong e-mail or password.')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ana@example.com');
});

test('a malformed address is refused without a request', async () => {
  const { api } = await openSignIn();

  await submitCredentials('ana@example', PASSWORD);

  expect(screen.getByText('Enter an address like name@example.com.')).toBeOnTheScreen();
  expect(api.getRequests('logIn')).toEqual([]);
});

test('a rate limit names the waiting time', async () => {
  const { api } = await openSignIn();
  api.refuseRequests('logIn', 429, 'RATE_LIMITED', { retryAfterSec: 400 });

  await submitCredentials('ana@example.com', PASSWORD);

  expect(screen.getByText('Too many attempts. Try again in 7 minutes.')).toBeOnTheScreen();
});

test('signing in offline names the missing connection', async () => {
  const { api } = await openSignIn();
  await setOnline(api, false);

  await submitCredentials('ana@example.com', PASSWORD);

  expect(screen.getByText(/can’t reach the server/)).toBeOnTheScreen();
});

test('the password is hidden until the user reveals it', async () => {
  await openSignIn();
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
