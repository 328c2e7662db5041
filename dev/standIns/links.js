import { getPreviewSetting } from '../previewSettings';

/** The `link` setting is a cold start by deep link; a `fettle:link` event is a warm one. */
export const links = {
  subscribeToUrls(listener) {
    const initialUrl = getPreviewSetting('link');
    if (initialUrl) {
      listener(initialUrl);
    }
    const handleEvent = (event) => listener(event.detail);
    window.addEventListener('fettle:link', handleEvent);
    return () => window.removeEventListener('fettle:link', handleEvent);
  },
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  async openAppSettings() {
    console.info('Stand-in: the phone would open the app settings.');
  },
};
