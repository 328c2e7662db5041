import { screen } from '@testing-library/react-native';

import { buildMembership, buildTeam } from '../../../../test/clubFactories';
import {
  fillField,
  getTabTitles,
  openTab,
  pressButton,
  pressControl,
} from '../../../../test/renderApp';
import { renderManagerApp } from '../../../../test/renderManagerApp';

async function openTeam({ team = buildTeam(), memberships } = {}) {
  const app = await renderManagerApp({ teams: [team], memberships });
  await openTab('Teams');
  await pressButton(/First Team/);
  return app;
}

async function openCoachedTeam() {
  const teams = [buildTeam()];
  await renderManagerApp({ teams, coachedTeams: teams });
  await openTab('Club');
  await pressButton('Teams');
  await pressButton(/First Team/);
}

async function createTeam(name) {
  await openTab('Teams');
  await pressButton('New team');
  await fillField('Team name', name);
  await pressButton('Create team');
}

async function deleteTeam() {
  await pressButton('Delete team');
  await pressButton('Delete');
}

test('a new team opens, ready for its members', async () => {
  await renderManagerApp();

  await createTeam('Under 17s');

  expect(screen.getByRole('button', { name: /Choose athletes/ })).toBeOnTheScreen();
});

test('a name that is taken is refused and stays in the field', async () => {
  const { api } = await renderManagerApp();
  api.refuseRequests('createTeam', 409, 'TEAM_NAME_TAKEN');

  await createTeam('Under 17s');

  expect(screen.getByText('The club already has a team with this name.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Team name')).toHaveDisplayValue('Under 17s');
});

test('the list shows the new name of a renamed team', async () => {
  await openTeam();

  await pressButton('Rename team');
  await fillField('Team name', 'Seniors');
  await pressButton('Save');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: /Seniors/ })).toBeOnTheScreen();
});

test('a deleted team leaves the list', async () => {
  await openTeam();

  await deleteTeam();

  expect(screen.getByText('No teams yet')).toBeOnTheScreen();
});

test('saving a choice of athletes sends only the changes', async () => {
  const team = buildTeam();
  const memberships = [
    buildMembership({ displayName: 'Ana', teams: [team] }),
    buildMembership({ displayName: 'Ben', teams: [team] }),
    buildMembership({ displayName: 'Cleo' }),
  ];
  const { api } = await openTeam({ team, memberships });

  await pressButton('Choose athletes');
  await pressControl('checkbox', /Ben/);
  await pressControl('checkbox', /Cleo/);
  await pressButton('Save 2 changes');

  expect(api.getRequests('updateTeamMembers')[0].body).toEqual({
    addUserIds: [memberships[2].userId],
    removeUserIds: [memberships[1].userId],
  });
});

test('leaving an unsaved choice asks first', async () => {
  await openTeam({ memberships: [buildMembership()] });
  await pressButton(/Choose athletes/);
  await pressControl('checkbox', /Maya Okafor/);

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a manager who starts coaching stays on the team', async () => {
  await openTeam();

  await pressButton(/Coach it myself/);

  expect(screen.getByRole('heading', { name: '1 coach' })).toBeOnTheScreen();
});

test('Back leads to the teams after the manager started coaching', async () => {
  await openTeam();
  await pressButton(/Choose coaches/);
  await pressControl('checkbox', /Morgan Hale/);
  await pressButton('Save 1 change');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'New team' })).toBeOnTheScreen();
});

test('Back leads to the Teams tab after the manager stopped coaching', async () => {
  await openCoachedTeam();
  await pressButton('Choose coaches');
  await pressControl('checkbox', /Morgan Hale/);
  await pressButton('Save 1 change');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'New team' })).toBeOnTheScreen();
  expect(getTabTitles()).toContain('Teams');
});

test("deleting the manager's last coached team leads to the Teams tab", async () => {
  await openCoachedTeam();

  await deleteTeam();

  expect(screen.getByText('No teams yet')).toBeOnTheScreen();
});
