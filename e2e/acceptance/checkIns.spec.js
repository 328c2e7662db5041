import { addMilliseconds, DAY_MS } from '../../server/src/utils/time.js';
import { createSquad } from '../../server/test/support/factories.js';
import {
  ANSWERS_BY_SCORE,
  listPrecedingDays,
  postCheckIn,
} from '../../server/test/support/wellnessFactories.js';
import { getRatingPosition, tapRatings } from '../support/checkInForm.js';
import { expect, getVisibleText, openTab, pressButton, test } from '../support/fixtures.js';

const GREEN_RATINGS = [2, 2, 2, 4, 4, 4];

/** Eight taps: one to open the form, one per slider and one to save. */
async function submitCheckIn(page, ratings, buttonName = 'Check in') {
  await pressButton(page, buttonName);
  await tapRatings(page, ratings);
  await pressButton(page, 'Save check-in');
}

function getScoreRing(page, score) {
  return page.getByRole('img', { name: `Wellness score ${score} of 100` });
}

function postPastCheckIn(server, athlete, dayOffset) {
  const occurredAt = addMilliseconds(server.clock.now(), dayOffset * DAY_MS).toISOString();
  return postCheckIn(server, athlete, { occurredAt }).expect(200);
}

test('acceptance check 3: red check-in', async ({ server, openApp }) => {
  const { coach, athletes } = await createSquad(server, { athleteCount: 3 });
  await postCheckIn(server, athletes[0], ANSWERS_BY_SCORE[42]).expect(200);
  const athletePage = await openApp(athletes[2]);

  await submitCheckIn(athletePage, [5, 5, 5, 1, 1, 1]);

  await expect(getScoreRing(athletePage, 0)).toBeVisible();
  await expect(getVisibleText(athletePage, 'Red', { exact: true })).toBeVisible();
  const coachPage = await openApp(coach);
  await expect(coachPage.getByTestId('squad-row').first()).toContainText(/^0Athlete 3Red/);
});

test('acceptance check 4: same-day edit', async ({ server, openApp }) => {
  const { athlete } = await createSquad(server);
  const page = await openApp(athlete);
  await submitCheckIn(page, GREEN_RATINGS);
  await expect(getScoreRing(page, 75)).toBeVisible();

  await submitCheckIn(page, [3, 3, 3, 3, 3, 3], 'Edit check-in');

  await expect(getScoreRing(page, 50)).toBeVisible();
  await openTab(page, 'Progress');
  await expect(page.getByTestId('check-in-history-row')).toHaveText([/^50Today/]);
});

test('acceptance check 5: streak', async ({ server, openApp }) => {
  const { athlete } = await createSquad(server);
  for (const dayOffset of listPrecedingDays(3)) {
    await postPastCheckIn(server, athlete, dayOffset);
  }
  const page = await openApp(athlete);
  await expect(page.getByRole('img', { name: 'Streak: 3 days' })).toBeVisible();

  await submitCheckIn(page, GREEN_RATINGS);

  await expect(page.getByRole('img', { name: 'Streak: 4 days' })).toBeVisible();
});

test('acceptance check 10: offline check-in', async ({ server, openApp }) => {
  const { coach, athlete } = await createSquad(server);
  const athletePage = await openApp(athlete);
  const pendingBadge = getVisibleText(athletePage, 'Pending sync', { exact: true });
  await expect(athletePage.getByRole('button', { name: 'Check in' })).toBeVisible();
  await athletePage.context().setOffline(true);

  await submitCheckIn(athletePage, GREEN_RATINGS);
  await expect(pendingBadge).toBeVisible();
  await athletePage.context().setOffline(false);

  await expect(pendingBadge).toBeHidden();
  const coachPage = await openApp(coach);
  await expect(coachPage.getByTestId('squad-row')).toContainText(/^75Athlete 1Green/);
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('a check-in at 20:00 belongs to that day, not to the next', async ({ server, openApp }) => {
    await server.clock.jumpTo('2027-03-08T20:00:00-05:00');
    const { athlete } = await createSquad(server);
    const page = await openApp(athlete);

    await submitCheckIn(page, GREEN_RATINGS);

    await expect(getScoreRing(page, 75)).toBeVisible();
    await expect(page.getByRole('img', { name: /8 March: Green/ })).toBeVisible();
  });
});

test.describe('a slider under a finger', () => {
  test.use({ hasTouch: true, viewport: { width: 320, height: 568 } });

  /** Opens the form and swipes from rating 2 of the third slider by the offset `{ x, y }`. */
  async function swipeFromSlider(page, offset) {
    await pressButton(page, 'Check in');
    const slider = page.getByRole('slider', { name: 'Stress' });
    const bounds = await slider.boundingBox();
    const start = await getRatingPosition(slider, 2);
    const session = await page.context().newCDPSession(page);
    for (const fraction of [0, 0.2, 0.4, 0.6, 0.8, 1]) {
      const x = bounds.x + start.x + offset.x * fraction;
      const y = bounds.y + start.y + offset.y * fraction;
      const type = fraction === 0 ? 'touchStart' : 'touchMove';
      await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    return { slider, initialTop: bounds.y };
  }

  test('follows a horizontal drag', async ({ server, openApp }) => {
    const page = await openApp((await createSquad(server)).athlete);

    const { slider } = await swipeFromSlider(page, { x: 125, y: 4 });

    await expect(slider).toHaveAttribute('aria-valuetext', '4 of 5, Stressed');
  });

  test('lets a vertical swipe scroll the form', async ({ server, openApp }) => {
    const page = await openApp((await createSquad(server)).athlete);

    const { slider, initialTop } = await swipeFromSlider(page, { x: 4, y: -150 });

    await expect.poll(async () => (await slider.boundingBox()).y).toBeLessThan(initialTop);
    await expect(slider).toHaveAttribute('aria-valuetext', 'Not answered');
  });
});
