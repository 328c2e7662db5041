import { parseMagicLink } from '../../server/test/support/accountFactories.js';

/** Follows the last e-mail's link and returns the deep link behind the landing page's button. */
export async function readDeepLinkFromEmail(server) {
  const { pathname, search } = parseMagicLink(server.mailer.messages.at(-1));
  const response = await fetch(server.url + pathname + search);
  return (await response.text()).match(/href="(fettle:[^"]+)"/)[1];
}

/** Hands `url` to the running app, as the phone does on a warm start. */
export function openDeepLink(page, url) {
  return page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent('fettle:link', { detail })),
    url,
  );
}
