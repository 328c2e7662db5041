import { renderLandingPage } from '../../http/landingPage.js';
import { findProfile } from '../accounts/queries.js';
import { sendMagicLink, verifyMagicLink } from './magicLinks.js';
import { logIn, requireCurrentPassword, setPassword, signUp } from './passwords.js';
import { createRateLimit } from './rateLimits.js';
import { deleteSession } from './sessions.js';
import { MAGIC_LINK_PAGE_TEXTS } from './texts.js';

const DEFAULT_LOCALE = 'en';

export function addPublicAuthRoutes(router, dependencies) {
  const { pool, clock } = dependencies;
  const signUpLimit = createRateLimit(pool, 'signUp');
  const passwordLimit = createRateLimit(pool, 'password');
  const magicLinkLimit = createRateLimit(pool, 'magicLink');

  router.post('/auth/signup', async ({ body, ip }, response) => {
    const { password, displayName, locale = DEFAULT_LOCALE } = body;
    const email = body.email.toLowerCase();
    await signUpLimit.countAttempt({ ip, email });
    const session = await signUp(pool, { email, password, displayName, locale, now: clock.now() });
    response.status(201).json(session);
  });

  router.post('/auth/login', async ({ body, ip }, response) => {
    const email = body.email.toLowerCase();
    await passwordLimit.countAttempt({ ip, email });
    const session = await logIn(pool, { email, password: body.password, now: clock.now() });
    await passwordLimit.refundIpAttempt(ip);
    await passwordLimit.clearEmailAttempts(email);
    response.json(session);
  });

  router.post('/auth/magic', async ({ body, ip }, response) => {
    const email = body.email.toLowerCase();
    await magicLinkLimit.countAttempt({ ip, email });
    await sendMagicLink(dependencies, { email, locale: body.locale ?? DEFAULT_LOCALE });
    response.sendStatus(204);
  });

  // Mail scanners fetch this page, so it must not consume the token.
  router.get('/auth/magic/open', (request, response) => {
    const appPath = `magic-link?token=${request.query.token}`;
    response.send(renderLandingPage(request, { textsByLocale: MAGIC_LINK_PAGE_TEXTS, appPath }));
  });

  router.post('/auth/magic/verify', async ({ body }, response) => {
    response.json(await verifyMagicLink(pool, body.token, clock.now()));
  });
}

export function addAuthRoutes(router, { pool, clock }) {
  const passwordLimit = createRateLimit(pool, 'password');

  router.post('/auth/logout', async ({ caller }, response) => {
    await deleteSession(pool, caller.tokenHash);
    response.sendStatus(204);
  });

  router.put('/me/password', async ({ caller, body, ip }, response) => {
    const { email, isCurrentPasswordRequired } = await findProfile(pool, caller, clock.now());
    if (isCurrentPasswordRequired) {
      await passwordLimit.countAttempt({ ip, email });
      await requireCurrentPassword(pool, email, body.currentPassword);
    }
    await setPassword(pool, caller, body.password);
    await passwordLimit.clearEmailAttempts(email);
    response.sendStatus(204);
  });
}
