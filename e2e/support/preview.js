import { fileURLToPath } from 'node:url';

const PREVIEW_ORIGIN = 'http://localhost:8081';
const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../dev/dist', import.meta.url));

/** The stored session of a signed-in `user`, in the form of Playwright's `storageState`. */
export function buildStorageState({ id, token }) {
  const session = { name: 'fettle:session:v1', value: JSON.stringify({ token, userId: id }) };
  return { cookies: [], origins: [{ origin: PREVIEW_ORIGIN, localStorage: [session] }] };
}

/** Serves the exported preview from disk, so that it also starts offline, as an installed app does. */
export async function servePreview(context) {
  // Chromium asks before a page that came from no address may call the API on the loopback address.
  await context.grantPermissions(['local-network-access']);
  await context.route(`${PREVIEW_ORIGIN}/**`, (route) => {
    const { pathname } = new URL(route.request().url());
    const relativePath = pathname === '/' ? '/index.html' : decodeURIComponent(pathname);
    return route.fulfill({ path: PREVIEW_DIRECTORY + relativePath });
  });
}

export function getPreviewUrl(settings) {
  return `${PREVIEW_ORIGIN}/?${new URLSearchParams(settings)}`;
}
