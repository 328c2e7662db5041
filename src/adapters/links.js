import * as Linking from 'expo-linking';

export const links = {
  /** Calls `listener` with the URL that launched the app and with each later one. Returns unsubscribe. */
  subscribeToUrls(listener) {
    Linking.getInitialURL().then((url) => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openUrl: (url) => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};
