import { createFieldError } from '../../http/errors.js';

const MAX_URL_LENGTH = 2000;
const WEB_SCHEME_PATTERN = /^(https?:)?\/\//i;
const DOMAIN_PATTERN = /^[\w-]+(\.[\w-]+)+$/;

/** Returns `link` as an HTTPS URL, or null when it is empty. Throws a field error otherwise. */
export function normalizeVideoUrl(link) {
  if (!link) {
    return null;
  }
  const url = URL.parse(`https://${link.replace(WEB_SCHEME_PATTERN, '')}`);
  // Any other scheme ends up as an invalid port, a host without a dot, or credentials.
  const isWebLink = url && DOMAIN_PATTERN.test(url.hostname) && !url.username && !url.password;
  if (!isWebLink || /\s/.test(link)) {
    throw createFieldError('videoUrl', 'INVALID');
  }
  if (url.href.length > MAX_URL_LENGTH) {
    throw createFieldError('videoUrl', 'TOO_LONG');
  }
  return url.href;
}
