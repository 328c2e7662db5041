import { createSquad } from '../../server/test/support/factories.js';
import { ANSWERS_BY_SCORE, postCheckIn } from '../../server/test/support/wellnessFactories.js';
import { expect, openTab, test } from '../support/fixtures.js';

test.use({ hasTouch: true });

/** Opens Progress with a score of 63 on 9 February and of 75 today. */
async function openScoreChart(server, openApp) {
  const { athlete } = await createSquad(server);
  await postCheckIn(server, athlete, {
    ...ANSWERS_BY_SCORE[63],
    occurredAt: '2027-02-09T08:00:00Z',
  }).expect(200);
  await postCheckIn(server, athlete, ANSWERS_BY_SCORE[75]).expect(200);
  const page = await openApp(athlete);
  await openTab(page, 'Progress');
  const chart = page.getByRole('img', { name: 'Wellness score' });
  await expect(chart.locator('svg')).toBeVisible();
  return chart;
}

/** Drags a finger from the centre of `locator`. Playwright's touchscreen can only tap. */
async function dragFinger(locator, { deltaX = 0, deltaY = 0 }) {
  const page = locator.page();
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (const fraction of [0, 0.25, 0.5, 0.75, 1]) {
    await session.send('Input.dispatchTouchEvent', {
      type: fraction === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: x + width / 2 + fraction * deltaX, y: y + height / 2 + fraction * deltaY },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a horizontal drag on a chart reads the nearest day', async ({ server, openApp }) => {
  const chart = await openScoreChart(server, openApp);

  await dragFinger(chart, { deltaX: -100 });

  await expect(chart).toContainText(/63\s*9 Feb/);
});

test('a vertical drag on a chart scrolls the screen', async ({ server, openApp }) => {
  const chart = await openScoreChart(server, openApp);

  await dragFinger(chart, { deltaY: -200 });

  await expect(chart.page().getByRole('heading', { name: 'Progress' })).not.toBeInViewport();
});
