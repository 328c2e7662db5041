import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import { colors } from '@/shared/theme';

import appConfig from '../../app.json';
import { buildVideoPage } from './videoPage';

const READY_TIMEOUT_MS = 15_000;
// YouTube refuses to play (error 153) unless the Referer names the embedding application.
const BASE_URL = `https://${appConfig.expo.android.package}/`;
// Each prefix runs past the host name, so that a longer host name cannot match.
const PLAYER_FRAME_PREFIXES = ['https://www.youtube.com/embed/', 'https://player.vimeo.com/video/'];

/** Keeps the WebView on its page. Android omits `isTopFrame`, so player frames are also listed. */
function isNavigationAllowed({ url, isTopFrame }) {
  return (
    url === 'about:blank' ||
    url === BASE_URL ||
    (isTopFrame === false && url.startsWith('https://')) ||
    PLAYER_FRAME_PREFIXES.some((prefix) => url.startsWith(prefix))
  );
}

/**
 * Fills its parent and starts playing `source`, which is one of:
 * - `{ type: 'youtube', videoId, startSec }`
 * - `{ type: 'vimeo', videoId, hash }`, where only unlisted videos have a `hash`
 * - `{ type: 'file', url }`
 *
 * `onError` covers a removed video, a load error and a timeout, and can follow `onReady`.
 * `onOpenLink(url)` receives the HTTPS links that the user taps inside the player.
 */
export function VideoPlayer({ source, onReady, onError, onOpenLink }) {
  const [isReady, setIsReady] = useState(false);
  const reportTimeout = useEffectEvent(onError);

  useEffect(() => {
    if (isReady) {
      return undefined;
    }
    const timer = setTimeout(() => reportTimeout(), READY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady]);

  function handleMessage({ nativeEvent: { data } }) {
    if (data === 'ready') {
      setIsReady(true);
      onReady();
    } else if (data === 'error') {
      onError();
    }
  }

  function handleOpenWindow({ nativeEvent: { targetUrl } }) {
    if (targetUrl.startsWith('https://')) {
      onOpenLink(targetUrl);
    }
  }

  return (
    <WebView
      source={{ html: buildVideoPage(source), baseUrl: BASE_URL }}
      // The library opens every URL that this list does not match in another app.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={isNavigationAllowed}
      onOpenWindow={handleOpenWindow}
      onMessage={handleMessage}
      onError={onError}
      onHttpError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      style={styles.player}
    />
  );
}

const styles = StyleSheet.create({
  player: { backgroundColor: colors.backgroundScreen },
});
