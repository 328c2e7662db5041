import { render } from '@testing-library/react-native';

import { I18nProvider } from '@/shared/i18n';

/** Renders a shared component or an adapter without the app around it. */
export function renderComponent(element) {
  return render(element, { wrapper: I18nProvider });
}
