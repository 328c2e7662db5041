import { screen } from '@testing-library/react-native';

import { buildProfile } from '../../../../test/factories';
import { createFakeLinks } from '../../../../test/fakeAdapters';
import { JOIN_CODE } from '../../../../test/fakeApi/clubs';
import { advanceTime, fillField, pressButton, renderApp } from '../../../../test/renderApp';

test("the waiting screen follows the manager's decision by itself", async () => {
  const { api } = await renderApp({ profile: buildProfile({ state: 'pending' }) });

  api.records.profile.membership.state = 'rejected';
  await advanceTime(5100);

  expect(screen.getByText('Your request was declined')).toBeOnTheScreen();
});

test('cancelling a request returns to the choice of a club', async () => {
  await renderApp({ profile: buildProfile({ state: 'pending' }) });

  await pressButton('Cancel request');
  await pressButton('Yes, cancel it');

  expect(screen.getByRole('button', { name: 'Join with code' })).toBeOnTheScreen();
});

test.each(['rejected', 'deactivated'])('a %s member can ask to join again', async (state) => {
  await renderApp({ profile: buildProfile({ state }) });

  await pressButton(/Enter another code/);
  await fillField('Club code', JOIN_CODE);
  await pressButton('Ask to join');

  expect(screen.getByText('Waiting for your club')).toBeOnTheScreen();
});

test('a join link during a pending request says to cancel it first', async () => {
  const links = createFakeLinks({ initialUrl: `fettle://join/${JOIN_CODE}` });

  await renderApp({ profile: buildProfile({ state: 'pending' }), adapters: { links } });

  expect(screen.getByText(/Cancel it to use another code/)).toBeOnTheScreen();
});
