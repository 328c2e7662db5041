import { colors } from '@/shared/theme';

/**
 * The script of each kind of player. It reads `source`, draws into #player, and calls `reportReady`
 * or `reportError`: a removed video or a broken file raises no event of the WebView itself.
 */
const PLAYER_SCRIPTS = {
  youtube: `
    window.onYouTubeIframeAPIReady = () => new YT.Player('player', {
      videoId: source.videoId,
      playerVars: { autoplay: 1, playsinline: 1, rel: 0, start: source.startSec },
      events: { onReady: reportReady, onError: reportError },
    });
    loadScript('https://www.youtube.com/iframe_api');`,
  vimeo: `
    loadScript('https://player.vimeo.com/api/player.js', () => {
      const query = source.hash ? '?h=' + source.hash : '';
      const url = 'https://player.vimeo.com/video/' + source.videoId + query;
      const player = new Vimeo.Player('player', { url, autoplay: true, dnt: true });
      player.ready().then(reportReady, reportError);
      // A refused autoplay is also an error event, but it leaves the play button usable.
      player.on('error', ({ method }) => method !== 'play' && reportError());
    });`,
  file: `
    const video = document.createElement('video');
    Object.assign(video, { controls: true, autoplay: true, playsInline: true, src: source.url });
    video.onloadedmetadata = reportReady;
    video.onerror = reportError;
    document.getElementById('player').appendChild(video);`,
};

/** Escapes "<", so that no value of `source` can close the script element. */
function toScriptLiteral(value) {
  return JSON.stringify(value).replace(/</g, '\\u003c');
}

/** Returns the HTML page that plays `source`. It posts the message "ready" or "error". */
export function buildVideoPage(source) {
  return `<!DOCTYPE html>
<html>
<head>
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="referrer" content="strict-origin-when-cross-origin">
  <style>
    html, body, #player, iframe, video { display: block; width: 100%; height: 100%; margin: 0; border: 0; }
    body { background: ${colors.backgroundScreen}; overflow: hidden; }
  </style>
</head>
<body>
  <div id="player"></div>
  <script>
    const source = ${toScriptLiteral(source)};
    const reportReady = () => window.ReactNativeWebView.postMessage('ready');
    const reportError = () => window.ReactNativeWebView.postMessage('error');
    function loadScript(src, onload) {
      const script = Object.assign(document.createElement('script'), { src, onload, onerror: reportError });
      document.head.appendChild(script);
    }
    ${PLAYER_SCRIPTS[source.type]}
  </script>
</body>
</html>`;
}
