import {
  captureLoadingAndError,
  expect,
  getVisibleText,
  openTab,
  pressButton,
  test,
} from '../support/gallery.js';

test('assigning a library task', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn('coach@fettle.test'));
  await pressButton(page, t('squad.assignTask'));
  await expect(page.getByRole('radio', { name: 'Hip mobility flow' })).toBeVisible();
  await capture(page, 'assign-task-blank');

  await pressButton(page, t('common.tabs.Library'));
  await capture(page, 'assign-task-library');

  await pressButton(page, /^Hip mobility flow/);
  await page.getByRole('radio', { name: /18:00/ }).click();
  await capture(page, 'assign-task-whole-team');

  await page.getByRole('tab', { name: t('taskAssignment.recipients.chooseAthletes') }).click();
  await page.getByRole('checkbox', { name: t('taskAssignment.recipients.redAndAmber') }).click();
  await capture(page, 'assign-task-chosen-athletes');

  await pressButton(page, t('common.teamPicker.label', { name: 'First Team' }));
  await page.getByRole('radio', { name: 'Under 19s' }).click();
  await page.getByRole('checkbox', { name: /Maximiliana/ }).click();
  await page.context().setOffline(true);
  await pressButton(page, t('taskAssignment.sendToCount', { count: 1 }));
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'assign-task-offline');
});

test('writing a task', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn('theo.marsh@fettle.test'));
  await pressButton(page, t('squad.assignTask'));
  await page.getByRole('radio', { name: t('templates.starters.foamRoll.title') }).click();
  await capture(page, 'assign-task-starter');

  await pressButton(page, t('common.edit'));
  await page.getByRole('textbox', { name: t('templates.form.title') }).fill('Evening roll');
  await page.getByRole('radio', { name: t('taskAssignment.exercise.blank'), exact: true }).click();
  await capture(page, 'assign-task-replace');

  await pressButton(page, t('taskAssignment.exercise.replace.confirm'));
  await page.getByRole('tab', { name: t('taskAssignment.recipients.chooseAthletes') }).click();
  await pressButton(page, t('taskAssignment.send'));
  await expect(getVisibleText(page, t('errors.fields.REQUIRED'))).toBeVisible();
  await capture(page, 'assign-task-invalid');
});

test('editing a sent task', async ({ server, signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn('coach@fettle.test'));
  await openTab(page, t('common.tabs.Tasks'));
  await page
    .getByRole('button', { name: /^Hip mobility flow/ })
    .first()
    .click();
  await pressButton(page, t('compliance.menu.label'));
  await pressButton(page, t('compliance.menu.edit'));
  await expect(page.getByRole('textbox', { name: t('templates.form.title') })).toBeVisible();
  await capture(page, 'edit-task-filled');

  // The form opens from the cache, so it has other states only once a refusal has emptied that.
  const url = '**/task-batches/*';
  await page.route(url, (route) => route.fulfill({ status: 404, json: { code: 'NOT_FOUND' } }));
  await server.clock.jumpToNextPoll();
  await expect(getVisibleText(page, t('errors.codes.NOT_FOUND'))).toBeVisible();
  const openScreen = () => pressButton(page, t('common.retry'));
  await captureLoadingAndError({ page, t, capture, name: 'edit-task', url, openScreen });
});
