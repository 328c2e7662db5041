import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';

/** Returns "key: placeholder, placeholder" for every text of `translations`. */
function listSignatures(translations, prefix = '') {
  return Object.entries(translations)
    .flatMap(([key, value]) => {
      if (typeof value !== 'string') {
        return listSignatures(value, `${prefix}${key}.`);
      }
      const placeholders = [...new Set(value.match(/%\{\w+\}/g))].sort();
      return `${prefix}${key}: ${placeholders.join(', ')}`;
    })
    .sort();
}

test.each([
  ['German', de],
  ['Spanish', es],
])('%s has every key and placeholder of English', (_language, translations) => {
  expect(listSignatures(translations)).toEqual(listSignatures(en));
});
