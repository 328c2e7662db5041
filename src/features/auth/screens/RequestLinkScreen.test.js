import { screen } from '@testing-library/react-native';

import { buildProfile } from '../../../../test/factories';
import { fillField, pressButton, renderApp } from '../../../../test/renderApp';

async function openLinkRequest(buttonName = 'E-mail me a sign-in link') {
  const app = await renderApp({ profile: buildProfile(), isSignedIn: false });
  await pressButton('Sign in');
  await fillField('E-mail', ' Ana@Example.COM ');
  await pressButton(buttonName);
  return app;
}

test.each(['E-mail me a sign-in link', 'Forgot password?'])(
  '"%s" sends a link to the address typed before',
  async (buttonName) => {
    const { api } = await openLinkRequest(buttonName);

    await pressButton('Send link');

    expect(api.getRequests('requestMagicLink')[0].body).toEqual({
      email: 'ana@example.com',
      locale: 'en',
    });
    expect(screen.getByText(/We sent a link to ana@example.com/)).toBeOnTheScreen();
  },
);

test('a mail failure stays on the form', async () => {
  const { api } = await openLinkRequest();
  api.refuseRequests('requestMagicLink', 502, 'SEND_FAILED');

  await pressButton('Send link');

  expect(screen.getByText(/Could not send/)).toBeOnTheScreen();
  expect(screen.queryByText('Check your inbox')).toBeNull();
});

test('the link can be sent again', async () => {
  const { api } = await openLinkRequest();
  await pressButton('Send link');

  await pressButton('Send again');

  expect(api.getRequests('requestMagicLink')).toHaveLength(2);
});

test('the address can be changed after sending', async () => {
  await openLinkRequest();
  await pressButton('Send link');

  await pressButton('Use another address');
  await fillField('E-mail', 'maya@example.com');
  await pressButton('Send link');

  expect(screen.getByText(/We sent a link to maya@example.com/)).toBeOnTheScreen();
});
