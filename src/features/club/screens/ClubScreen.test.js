import Clipboard from '@react-native-clipboard/clipboard';
import { screen } from '@testing-library/react-native';

import { buildMembership, buildTeam } from '../../../../test/clubFactories';
import { JOIN_CODE, REGENERATED_JOIN_CODE } from '../../../../test/fakeApi/clubs';
import { advanceTime, openTab, pressButton } from '../../../../test/renderApp';
import { renderManagerApp } from '../../../../test/renderManagerApp';

test('Copy puts the code on the clipboard', async () => {
  await renderManagerApp();

  await pressButton('Copy');

  expect(Clipboard.setString).toHaveBeenCalledWith(JOIN_CODE);
});

test('Share sends an invitation with the join link', async () => {
  const { adapters } = await renderManagerApp();

  await pressButton('Share');

  expect(adapters.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining(`https://api.example.com/join/${JOIN_CODE}`),
  );
});

test('a new code replaces the old one after confirmation', async () => {
  await renderManagerApp();

  await pressButton('New code');
  await pressButton('Replace code');

  expect(screen.getByText(REGENERATED_JOIN_CODE)).toBeOnTheScreen();
});

test('a new request appears by itself', async () => {
  const { api } = await renderManagerApp();

  api.records.memberships.push(buildMembership({ state: 'pending' }));
  await advanceTime(20_000);

  expect(screen.getByText('1 request waiting')).toBeOnTheScreen();
});

test('the notice of athletes without a team leads to the athletes', async () => {
  await renderManagerApp({ memberships: [buildMembership()], teams: [buildTeam()] });

  await pressButton(/1 athlete has no team/);

  expect(screen.getByRole('button', { name: /Maya Okafor/ })).toHaveTextContent(/No team/);
});

test('a manager who coaches reaches Members and returns with Back', async () => {
  const teams = [buildTeam()];
  await renderManagerApp({ teams, coachedTeams: teams });
  await openTab('Club');

  await pressButton('Members');
  await pressButton('Back');

  expect(screen.getByText(JOIN_CODE)).toBeOnTheScreen();
});

test("a new club's guide leads to its first team", async () => {
  await renderManagerApp();

  await pressButton(/Create your first team/);

  expect(screen.getByRole('button', { name: 'New team' })).toBeOnTheScreen();
});

test('a club that is already set up gets no guide', async () => {
  const teams = [buildTeam()];
  const memberships = [buildMembership({ teams }), buildMembership({ role: 'coach', teams })];

  await renderManagerApp({ teams, memberships });

  expect(screen.queryByText('Get your club going')).not.toBeOnTheScreen();
});

test('the guide ends in the first task once the team has athletes and a coach', async () => {
  const teams = [buildTeam()];
  const { api } = await renderManagerApp({ teams, coachedTeams: teams });
  await openTab('Club');

  api.records.memberships.push(buildMembership({ teams }));
  await advanceTime(20_000);

  expect(screen.getByRole('button', { name: /Send the first task/ })).toBeOnTheScreen();
});

test('in a club without teams, the notice of athletes without one leads to the teams', async () => {
  await renderManagerApp({ memberships: [buildMembership()] });

  await pressButton(/1 athlete has no team/);

  expect(screen.getByText('No teams yet')).toBeOnTheScreen();
});
