import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SessionProvider } from '@/api/session/SessionProvider';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ToastProvider } from '@/shared/components';
import { AdaptersContext } from '@/shared/hooks/useAdapters';
import { IncomingLinkProvider } from '@/shared/hooks/useIncomingLink';
import { I18nProvider } from '@/shared/i18n';
import { colors, fontAssets } from '@/shared/theme';

import { CrashScreen } from './CrashScreen';

SplashScreen.preventAutoHideAsync();

/** `apiUrl` is the server's address; `adapters` has the members of `deviceAdapters`. */
export function App({ apiUrl, adapters }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  if (!areFontsLoaded && !fontError) {
    return null;
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <I18nProvider>
              {/* Outside the boundary, because a remount would open the launch link again. */}
              <IncomingLinkProvider>
                <ErrorBoundary FallbackComponent={CrashScreen}>
                  <ToastProvider>
                    <SessionProvider apiUrl={apiUrl}>
                      <RootNavigator />
                    </SessionProvider>
                  </ToastProvider>
                </ErrorBoundary>
              </IncomingLinkProvider>
            </I18nProvider>
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.backgroundScreen },
});
