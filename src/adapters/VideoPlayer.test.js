import { act, render, screen } from '@testing-library/react-native';

import { VideoPlayer } from './VideoPlayer';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderPlayer() {
  const callbacks = { onReady: jest.fn(), onError: jest.fn(), onOpenLink: jest.fn() };
  render(
    <VideoPlayer
      source={{ type: 'youtube', videoId: 'aB3-dE5_gH7', startSec: 0 }}
      {...callbacks}
    />,
  );
  return { ...callbacks, webView: screen.root.props };
}

function postMessage(webView, data) {
  act(() => webView.onMessage({ nativeEvent: { data } }));
}

test('the page has the application id as its origin, which YouTube requires', () => {
  expect(renderPlayer().webView.source.baseUrl).toBe('https://app.fettle.mobile/');
});

test('the video starts inline without a second tap, and can go full screen', () => {
  expect(renderPlayer().webView).toMatchObject({
    allowsInlineMediaPlayback: true,
    allowsFullscreenVideo: true,
    mediaPlaybackRequiresUserAction: false,
  });
});

test('the library opens no URL in another app by itself', () => {
  expect(renderPlayer().webView.originWhitelist).toEqual(['*']);
});

test('a player that is not ready within 15 seconds is an error', () => {
  const { onError } = renderPlayer();

  jest.advanceTimersByTime(15_000);

  expect(onError).toHaveBeenCalledTimes(1);
});

test('a ready player does not time out', () => {
  const { webView, onReady, onError } = renderPlayer();

  postMessage(webView, 'ready');
  jest.advanceTimersByTime(60_000);

  expect(onReady).toHaveBeenCalledTimes(1);
  expect(onError).not.toHaveBeenCalled();
});

test('an error that the page posts after it was ready is reported', () => {
  const { webView, onError } = renderPlayer();

  postMessage(webView, 'ready');
  postMessage(webView, 'error');

  expect(onError).toHaveBeenCalledTimes(1);
});

test.each(['onError', 'onHttpError', 'onRenderProcessGone', 'onContentProcessDidTerminate'])(
  'the WebView event %s is an error',
  (eventName) => {
    const { webView, onError } = renderPlayer();

    webView[eventName]({ nativeEvent: {} });

    expect(onError).toHaveBeenCalledTimes(1);
  },
);

test.each([
  [{ url: 'about:blank' }, true],
  [{ url: 'https://app.fettle.mobile/', isTopFrame: true }, true],
  [{ url: 'https://www.youtube.com/embed/aB3-dE5_gH7' }, true],
  [{ url: 'https://player.vimeo.com/video/123456' }, true],
  [{ url: 'https://example.com/consent', isTopFrame: false }, true],
  [{ url: 'https://example.com/', isTopFrame: true }, false],
  [{ url: 'https://www.youtube.com.example.com/embed/aB3-dE5_gH7' }, false],
  [{ url: 'intent://watch', isTopFrame: false }, false],
])('navigation to %j is allowed: %s', (request, isAllowed) => {
  expect(renderPlayer().webView.onShouldStartLoadWithRequest(request)).toBe(isAllowed);
});

test('only the HTTPS popups of the player open outside the app', () => {
  const { webView, onOpenLink } = renderPlayer();

  webView.onOpenWindow({ nativeEvent: { targetUrl: 'tel:123' } });
  webView.onOpenWindow({ nativeEvent: { targetUrl: 'https://example.com/channel' } });

  expect(onOpenLink.mock.calls).toEqual([['https://example.com/channel']]);
});
