import {
  PASSWORD,
  postMagicLinkRequest,
  signUp,
} from '../../server/test/support/accountFactories.js';
import { openDeepLink, readDeepLinkFromEmail } from '../support/deepLinks.js';
import { expect, getVisibleText, pressButton, test } from '../support/gallery.js';

const LONG_EMAIL = 'maximiliane.oberhauser-schmidt@sportverein.example.com';

function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

async function expectText(page, text) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
}

test('sign-in and sign-up', async ({ openApp, capture, t }) => {
  const page = await openApp();
  await expectText(page, t('auth.intro.message'));
  await capture(page, 'intro');

  await pressButton(page, t('auth.signUp.action'));
  await expectText(page, t('auth.signUp.title'));
  await capture(page, 'sign-up-empty');
  await getField(page, t('auth.fields.email')).fill('ana@example');
  await getField(page, t('auth.fields.password')).fill('short');
  await pressButton(page, t('auth.signUp.action'));
  await expectText(page, t('auth.fields.invalidEmail'));
  await capture(page, 'sign-up-invalid');

  await pressButton(page, t('auth.signUp.haveAccount'));
  await expectText(page, t('auth.signIn.title'));
  await getField(page, t('auth.fields.email')).fill('ana@example.com');
  await getField(page, t('auth.fields.password')).fill('wrong password');
  await capture(page, 'sign-in-filled');
  await pressButton(page, t('auth.signIn.action'));
  await expectText(page, t('errors.codes.INVALID_CREDENTIALS'));
  await capture(page, 'sign-in-refused');
});

test('forgotten password', async ({ server, openApp, capture, t, language }) => {
  await signUp(server, { email: LONG_EMAIL, locale: language });
  const page = await openApp();
  await pressButton(page, t('auth.signIn.action'));
  await pressButton(page, t('auth.signIn.forgotPassword'));
  await expectText(page, t('auth.requestLink.resetPassword.message'));
  await getField(page, t('auth.fields.email')).fill(LONG_EMAIL);
  await capture(page, 'request-link-filled');
  await pressButton(page, t('auth.requestLink.send'));
  await expectText(page, t('auth.inbox.title'));
  await capture(page, 'check-inbox');

  await openDeepLink(page, 'fettle://magic-link?token=expired');
  await expectText(page, t('auth.magicLink.expiredTitle'));
  await capture(page, 'magic-link-expired');

  await page.context().setOffline(true);
  await openDeepLink(page, await readDeepLinkFromEmail(server));
  await expectText(page, t('auth.magicLink.failedTitle'));
  await capture(page, 'magic-link-offline');

  await page.context().setOffline(false);
  await pressButton(page, t('common.retry'));
  await expectText(page, t('auth.passwordOffer.revoked.title'));
  await capture(page, 'password-offer');
  await pressButton(page, t('auth.passwordOffer.accept'));
  await expectText(page, t('auth.password.message'));
  await capture(page, 'password-set');
});

test('a link for a new address while signed in', async ({
  server,
  openApp,
  capture,
  t,
  language,
}) => {
  await postMagicLinkRequest(server, 'ana@example.com', language);
  const user = await signUp(server, { email: 'sam@example.com', locale: language });
  const page = await openApp(user, { link: await readDeepLinkFromEmail(server) });
  await expectText(page, t('auth.switchAccount.message', { email: user.email }));
  await capture(page, 'magic-link-switch-account');

  await pressButton(page, t('auth.switchAccount.confirm'));
  await expectText(page, t('auth.chooseName.title'));
  await capture(page, 'choose-name');
});

test('start-up and an expired session', async ({ server, openApp, capture, t }) => {
  const page = await openApp();
  const { id } = await signUp(server, { email: 'ana@example.com' });
  let failRequest;
  const failure = new Promise((resolve) => {
    failRequest = resolve;
  });
  await page.route('**/me', (route) => failure.then(() => route.abort()));
  await pressButton(page, t('auth.signIn.action'));
  await getField(page, t('auth.fields.email')).fill('ana@example.com');
  await getField(page, t('auth.fields.password')).fill(PASSWORD);
  await pressButton(page, t('auth.signIn.action'));
  await expectText(page, t('auth.loading.title'));
  await capture(page, 'startup-loading');

  failRequest();
  await expectText(page, t('auth.startup.failedTitle'));
  await capture(page, 'startup-error');

  await page.unroute('**/me');
  await server.pool.query('DELETE FROM sessions WHERE user_id = $1', [id]);
  await pressButton(page, t('common.retry'));
  await expectText(page, t('auth.sessionExpired.title'));
  await capture(page, 'intro-signed-out');
});
