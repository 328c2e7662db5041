import { act, screen } from '@testing-library/react-native';

import { buildProfile } from '../../../../test/factories';
import { createFakeLinks } from '../../../../test/fakeAdapters';
import { JOIN_CODE } from '../../../../test/fakeApi/clubs';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../test/renderApp';

const JOIN_URL = `https://api.example.com/join/${JOIN_CODE}`;

function renderWithoutClub(options) {
  return renderApp({ profile: buildProfile({ membership: null, teams: [] }), ...options });
}

async function openJoinScreen() {
  const app = await renderWithoutClub();
  await pressButton('Join with code');
  return app;
}

async function submitCode(text) {
  await fillField('Club code', text);
  await pressButton('Ask to join');
}

async function triggerLockout(retryAfterSec) {
  const { api } = await openJoinScreen();
  api.refuseRequests('joinClub', 429, 'JOIN_LOCKED', { retryAfterSec });
  await submitCode('AAAAAAAA');
}

test.each(['k7qm-4xpd', ' K7QM – 4XPD ', `Join River FC on Fettle: ${JOIN_URL}?utm_source=chat`])(
  '%j joins with the club code',
  async (text) => {
    await openJoinScreen();

    await submitCode(text);

    expect(screen.getByText('Waiting for your club')).toBeOnTheScreen();
  },
);

test('the request carries the chosen role', async () => {
  const { api } = await openJoinScreen();

  await pressControl('radio', 'Coach');
  await submitCode(JOIN_CODE);

  expect(api.records.profile.membership.role).toBe('coach');
});

test('an athlete is told who will see their data', async () => {
  await openJoinScreen();

  expect(screen.getByText(/coaches of your teams see your check-ins/)).toBeOnTheScreen();
});

test('an unknown code is named as such and stays in the field', async () => {
  await openJoinScreen();

  await submitCode('AAAAAAAA');

  expect(screen.getByRole('alert', { name: 'Code not found' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Club code')).toHaveDisplayValue('AAAAAAAA');
});

test('a request whose response was lost leads to the waiting screen', async () => {
  const { api } = await openJoinScreen();
  const { joinClub } = api.handlers;
  api.handlers.joinClub = (request) => {
    joinClub(request);
    throw new Error('The connection closed before the response.');
  };

  await submitCode(JOIN_CODE);

  expect(screen.getByText('Waiting for your club')).toBeOnTheScreen();
});

test('a code of the wrong length is not sent', async () => {
  const { api } = await openJoinScreen();

  await submitCode('K7QM');

  expect(screen.getByText('A club code has 8 letters and numbers.')).toBeOnTheScreen();
  expect(api.getRequests('joinClub')).toEqual([]);
});

test('the lockout counts down, also after the screen is reopened', async () => {
  await triggerLockout(600);

  await pressButton('Back');
  await pressButton('Join with code');
  await advanceTime(5000);

  expect(screen.getByRole('button', { name: 'Try again in 9:55' })).toBeDisabled();
});

test('the form works again when the lockout ends', async () => {
  await triggerLockout(3);

  await advanceTime(3000);

  expect(screen.getByRole('button', { name: 'Ask to join' })).toBeEnabled();
});

test('a join link that launched the app opens the form with its code', async () => {
  await renderWithoutClub({ adapters: { links: createFakeLinks({ initialUrl: JOIN_URL }) } });

  expect(screen.getByLabelText('Club code')).toHaveDisplayValue(JOIN_CODE);
});

test('a join link tells an active member that they already have a club', async () => {
  const { adapters } = await renderApp({ profile: buildProfile({ role: 'manager' }) });

  act(() => adapters.links.emitUrl(JOIN_URL));
  await advanceTime();

  expect(screen.getByText(/You’re already a member of River FC/)).toBeOnTheScreen();
});

test('a join link replaces the code in the open form', async () => {
  const { adapters } = await openJoinScreen();
  await fillField('Club code', 'AAAA');

  act(() => adapters.links.emitUrl(JOIN_URL));
  await advanceTime();

  expect(screen.getByLabelText('Club code')).toHaveDisplayValue(JOIN_CODE);
});
