export { I18nProvider, useTranslation } from './I18nProvider';
export { LANGUAGE_NAMES } from './translator';
