import {
  captureLoadingAndError,
  expect,
  getVisibleText,
  goOffline,
  openTab,
  pressButton,
  test,
} from '../support/gallery.js';

test('a filled library', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn('coach@fettle.test'));
  const openScreen = () => openTab(page, t('common.tabs.Library'));
  await captureLoadingAndError({
    page,
    t,
    capture,
    name: 'library',
    url: '**/templates',
    openScreen,
  });
  await expect(getVisibleText(page, 'Easy spin')).toBeVisible();
  await capture(page, 'library-filled');

  await pressButton(page, /^Post-match foam roll \d/);
  await capture(page, 'library-template');

  await pressButton(page, t('common.delete'));
  await capture(page, 'library-delete');

  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('common.edit'));
  await capture(page, 'template-editor-filled');

  await pressButton(page, t('templates.form.reorderSteps'));
  await pressButton(page, t('templates.form.moveStepUp', { number: 4 }));
  await capture(page, 'template-editor-reorder');

  await pressButton(page, t('templates.editor.save'));
  await page.getByRole('textbox', { name: t('templates.library.search') }).fill('kayak');
  await goOffline(page, t);
  await capture(page, 'library-no-match-offline');
});

test('an empty library', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn('theo.marsh@fettle.test'));
  await openTab(page, t('common.tabs.Library'));
  await expect(getVisibleText(page, t('templates.library.empty.title'))).toBeVisible();
  await capture(page, 'library-empty');

  await getVisibleText(page, t('templates.starters.calfRaises.title')).click();
  await capture(page, 'library-starter');
  await pressButton(page, t('common.close'));

  await pressButton(page, t('templates.newExercise'));
  await capture(page, 'template-editor-blank');

  await page.getByRole('textbox', { name: t('templates.form.reps') }).fill('8-12');
  await page.getByRole('textbox', { name: t('templates.form.duration') }).fill('1:30');
  await page.getByRole('textbox', { name: t('templates.form.videoLink') }).fill('my video');
  await pressButton(page, t('templates.editor.save'));
  await expect(getVisibleText(page, t('errors.fields.REQUIRED'))).toBeVisible();
  await capture(page, 'template-editor-invalid');
});
