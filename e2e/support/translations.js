import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { I18n } from 'i18n-js';

const LOCALES_DIRECTORY = fileURLToPath(new URL('../../src/shared/i18n/locales', import.meta.url));

/** Returns `t(key, options)` over the app's texts in `locale`. An unknown key throws. */
export function createLookup(locale) {
  const directory = path.join(LOCALES_DIRECTORY, locale);
  const namespaces = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => [
      path.basename(fileName, '.json'),
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    ]);
  const i18n = new I18n(
    { [locale]: Object.fromEntries(namespaces) },
    { locale, missingBehavior: 'error' },
  );
  return (key, options) => i18n.t(key, options);
}
