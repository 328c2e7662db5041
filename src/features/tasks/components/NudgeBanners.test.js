import { screen } from '@testing-library/react-native';

import { buildAssignment, buildProfile } from '../../../../test/factories';
import { pressButton, renderApp, setOnline } from '../../../../test/renderApp';

const BANNER_TITLE = 'Theo Marsh sent a reminder';

function renderTodayWithNudge() {
  const nudge = { coachName: 'Theo Marsh', sentAt: '2027-03-08T08:12:00.000Z' };
  return renderApp({ profile: buildProfile(), assignments: [buildAssignment({ nudge })] });
}

test('a banner names the coach and opens the task', async () => {
  await renderTodayWithNudge();

  await pressButton(BANNER_TITLE);

  expect(screen.getByRole('button', { name: 'Mark done' })).toBeOnTheScreen();
});

test('the banner goes once the task is done, offline too', async () => {
  const { api } = await renderTodayWithNudge();
  await setOnline(api, false);

  await pressButton(BANNER_TITLE);
  await pressButton('Mark done');
  await pressButton('Back');

  expect(screen.queryByText(BANNER_TITLE)).not.toBeOnTheScreen();
});

test('banners are listed newest first', async () => {
  const assignments = [
    buildAssignment({ nudge: { coachName: 'Theo', sentAt: '2027-03-08T07:00:00.000Z' } }),
    buildAssignment({ nudge: { coachName: 'Dana', sentAt: '2027-03-08T08:00:00.000Z' } }),
  ];

  await renderApp({ profile: buildProfile(), assignments });

  expect(screen.getAllByText(/sent a reminder/)[0]).toHaveTextContent('Dana sent a reminder');
});
