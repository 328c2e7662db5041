import { screen } from '@testing-library/react-native';

import { buildProfile } from '../../../../test/factories';
import { fillField, pressButton, pressControl, renderApp } from '../../../../test/renderApp';
import { findDeviceCountry } from '../utils/countries';

async function openCreateScreen() {
  const app = await renderApp({ profile: buildProfile({ membership: null, teams: [] }) });
  await pressButton('Create a club');
  await fillField('Club name', ' Harbour FC ');
  return app;
}

test("a new club takes the device's country and time zone", async () => {
  const { api } = await openCreateScreen();

  await pressButton('Create club');

  expect(api.getRequests('createClub')[0].body).toEqual({
    name: 'Harbour FC',
    country: 'GB',
    timezone: 'Europe/Berlin',
  });
});

test('a country is found without its accents', async () => {
  await openCreateScreen();

  await pressButton('Country: United Kingdom');
  await fillField('Search countries', 'turkiye');
  await pressControl('radio', 'Türkiye');

  expect(screen.getByRole('button', { name: 'Country: Türkiye' })).toBeOnTheScreen();
});

test('a failed request keeps the form', async () => {
  const { api } = await openCreateScreen();
  api.isReachable = false;

  await pressButton('Create club');

  expect(screen.getByText(/can’t reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Club name')).toHaveDisplayValue(/Harbour FC/);
});

test('a device region that is not a country preselects none', () => {
  expect(findDeviceCountry([{ regionCode: '419' }, { regionCode: null }])).toBe('');
});
