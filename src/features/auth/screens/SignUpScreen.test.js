import { screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { buildProfile } from '../../../../test/factories';
import { createFakeLinks } from '../../../../test/fakeAdapters';
import { fillField, pressButton, renderApp } from '../../../../test/renderApp';

function renderSignedOut(adapters) {
  return renderApp({
    profile: buildProfile({ membership: null, teams: [] }),
    isSignedIn: false,
    adapters,
  });
}

async function submitSignUp({ password = 'correct horse' } = {}) {
  await pressButton('Create account');
  await fillField('Name', ' Ana Silva ');
  await fillField('E-mail', ' Ana@Example.COM ');
  await fillField('Password', password);
  await pressButton('Create account');
}

afterEach(() => jest.restoreAllMocks());

test('name and address are cleaned up, and the password is sent as typed', async () => {
  const { api } = await renderSignedOut();

  await submitSignUp({ password: ' correct horse ' });

  expect(api.getRequests('signUp')[0].body).toMatchObject({
    displayName: 'Ana Silva',
    email: 'ana@example.com',
    password: ' correct horse ',
  });
});

test("the account gets the app's language", async () => {
  jest.replaceProperty(getLocales()[0], 'languageCode', 'de');
  const { api } = await renderSignedOut();

  await pressButton('Konto erstellen');
  await fillField('Name', 'Ana Silva');
  await fillField('E-Mail', 'ana@example.com');
  await fillField('Passwort', 'correct horse');
  await pressButton('Konto erstellen');

  expect(api.getRequests('signUp')[0].body.locale).toBe('de');
});

test.each([
  ['7 characters', 'x'.repeat(7), 'Use at least 8 characters.'],
  ['4 emoji', '💪'.repeat(4), 'Use at least 8 characters.'],
  ['129 characters', 'x'.repeat(129), 'Use at most 128 characters.'],
])('a password of %s is refused with the limit', async (_length, password, expectedMessage) => {
  await renderSignedOut();

  await submitSignUp({ password });

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('an address that has an account is explained', async () => {
  const { api } = await renderSignedOut();
  api.refuseRequests('signUp', 409, 'EMAIL_TAKEN');

  await submitSignUp();

  expect(screen.getByText(/already an account with this e-mail/)).toBeOnTheScreen();
});

test('switching to sign-in keeps the address', async () => {
  await renderSignedOut();
  await pressButton('Create account');
  await fillField('E-mail', 'ana@example.com');

  await pressButton('I already have an account');

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ana@example.com');
});

test('a join link tells a signed-out user to get an account first', async () => {
  await renderSignedOut({ links: createFakeLinks({ initialUrl: 'fettle://join/K7QM4XPD' }) });

  expect(screen.getByText(/to join your club/)).toBeOnTheScreen();
});
