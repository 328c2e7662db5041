import { fireEvent, screen } from '@testing-library/react-native';
import { SectionList } from 'react-native';

import { buildMembership, buildTeam } from '../../../../test/clubFactories';
import { JOIN_CODE } from '../../../../test/fakeApi/clubs';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  pressControl,
} from '../../../../test/renderApp';
import { renderManagerApp } from '../../../../test/renderManagerApp';

const firstTeam = buildTeam();
const youthTeam = buildTeam({ name: 'Under 19s' });

async function openMembers(groupLabel, memberships, teams = [firstTeam, youthTeam]) {
  const app = await renderManagerApp({ memberships, teams });
  await openTab('Members');
  await pressControl('tab', groupLabel);
  return app;
}

/** The menu row and the button of the sheet that it opens can have the same label. */
async function confirmAction(label) {
  fireEvent.press(screen.getAllByRole('button', { name: label }).at(-1));
  await advanceTime();
}

async function chooseAction(label) {
  await pressButton(/Maya Okafor/);
  await pressButton(label);
}

test("one tap activates a request into the club's only team", async () => {
  const member = buildMembership({ state: 'pending' });
  await openMembers('Pending', [member], [firstTeam]);

  await pressButton('Activate Maya Okafor');

  expect(member).toMatchObject({ state: 'active', teams: [firstTeam] });
});

test('with several teams, activation asks for them', async () => {
  const member = buildMembership({ state: 'pending' });
  await openMembers('Pending', [member]);

  await pressButton('Activate Maya Okafor');
  await pressControl('checkbox', /Under 19s/);
  await confirmAction('Activate');

  expect(member).toMatchObject({ state: 'active', teams: [youthTeam] });
});

test('a refused activation names the cause', async () => {
  const member = buildMembership({ state: 'pending' });
  const { api } = await openMembers('Pending', [member], [firstTeam]);
  api.refuseRequests('updateMembership', 409, 'TEAM_FULL');

  await pressButton('Activate Maya Okafor');

  expect(screen.getByText('A team can have at most 500 athletes.')).toBeOnTheScreen();
});

test('a request that was cancelled meanwhile leaves the list when activating it fails', async () => {
  const { api } = await openMembers(
    'Pending',
    [buildMembership({ state: 'pending' })],
    [firstTeam],
  );
  api.records.memberships.pop();

  await pressButton('Activate Maya Okafor');

  expect(screen.getByText('No requests waiting')).toBeOnTheScreen();
});

test('bulk activation takes only the selected requests', async () => {
  const members = ['Ana', 'Ben', 'Cleo'].map((displayName) =>
    buildMembership({ displayName, state: 'pending' }),
  );
  const { api } = await openMembers('Pending', members, [firstTeam]);

  await pressButton('Select');
  await pressButton('Select all');
  await pressControl('checkbox', /Ben/);
  await pressButton('Activate 2 people');
  await pressButton('Activate');

  expect(api.getRequests('activateMemberships')[0].body).toEqual({
    membershipIds: [members[0].id, members[2].id],
    teamIds: [firstTeam.id],
  });
});

test('a rejected request moves to its own section', async () => {
  await openMembers('Pending', [buildMembership({ state: 'pending' })]);

  await pressButton('Reject Maya Okafor');
  await confirmAction('Reject');

  expect(screen.getByRole('heading', { name: 'Rejected' })).toBeOnTheScreen();
});

test.each([
  ['Pending', { state: 'rejected' }, 'Activate', { state: 'active' }],
  ['Athletes', { state: 'active' }, 'Deactivate', { state: 'deactivated' }],
  ['Athletes', { role: 'athlete' }, 'Make coach', { role: 'coach' }],
  ['Coaches', { role: 'coach' }, 'Make athlete', { role: 'athlete' }],
])('under %s, a member with %j is changed by %s', async (group, initial, label, expected) => {
  const member = buildMembership(initial);
  await openMembers(group, [member]);

  await chooseAction(label);
  await confirmAction(label);

  expect(member).toMatchObject(expected);
});

test('a reactivated member returns to their former teams', async () => {
  const member = buildMembership({ state: 'deactivated', teams: [youthTeam] });
  await openMembers('Athletes', [member]);

  await chooseAction('Reactivate');
  await confirmAction('Reactivate');

  expect(member).toMatchObject({ state: 'active', teams: [youthTeam] });
});

test('an athlete can be placed in a second team', async () => {
  await openMembers('Athletes', [buildMembership({ teams: [firstTeam] })]);

  await chooseAction('Choose teams');
  await pressControl('checkbox', /Under 19s/);
  await pressButton('Save');

  expect(screen.getByText('First Team, Under 19s')).toBeOnTheScreen();
});

test('scrolling to the end of the list appends the next page', async () => {
  const memberships = Array.from({ length: 51 }, () => buildMembership());
  await openMembers('Athletes', memberships);
  const list = screen.UNSAFE_getByType(SectionList);

  fireEvent(list, 'endReached');
  await advanceTime();

  expect(list.props.sections[0].data).toEqual(memberships);
});

test('a search finds a member beyond the first page', async () => {
  const firstPage = Array.from({ length: 50 }, () => buildMembership());
  await openMembers('Athletes', [...firstPage, buildMembership({ displayName: 'Zara Hussain' })]);

  await fillField('Search by name or e-mail', ' zara  h');
  await advanceTime(250);

  expect(await screen.findByText('Zara Hussain')).toBeOnTheScreen();
});

test('an empty list leads to the club code', async () => {
  await openMembers('Pending', []);

  await pressButton('Show club code');

  expect(screen.getByText(JOIN_CODE)).toBeOnTheScreen();
});

test("a club's first team can be created while choosing a member's teams", async () => {
  const member = buildMembership();
  await openMembers('Athletes', [member], []);
  await chooseAction('Choose teams');

  await pressButton('New team');
  await fillField('Team name', 'Seniors');
  await pressButton('Create team');
  await confirmAction('Save');

  expect(member.teams).toMatchObject([{ name: 'Seniors' }]);
});
