// Hermes has no reliable URL class, so links are matched with regular expressions.
const YOUTUBE_PATTERN =
  /^https:\/\/(?:youtu\.be\/|(?:www\.|m\.)?youtube(?:-nocookie)?\.com\/(?:watch\/?\?(?:[^#]*&)?v=|(?:shorts|live|embed)\/))([\w-]{11})(?![\w-])/i;
// These playlist and channel embeds have the length of a video id.
const YOUTUBE_RESERVED_IDS = ['videoseries', 'live_stream'];
const YOUTUBE_START_PATTERN = /[?&#](?:t|start)=(?:(\d+)h)?(?:(\d+)m)?(?:(\d+)s?)?(?:[&#]|$)/;
const VIMEO_PATTERN =
  /^https:\/\/(?:(?:www\.)?vimeo\.com|player\.vimeo\.com\/video)\/(\d+)(?:\/([\da-f]+))?\/?(?:[?#]|$)/i;
const VIMEO_HASH_PATTERN = /[?&]h=([\da-f]+)/i;
const FILE_PATTERN = /^https:\/\/[^/?#]+\/[^?#]*\.(?:mp4|m4v|mov|webm|m3u8)(?:[?#]|$)/i;

function parseStartSec(url) {
  const [, hours = 0, minutes = 0, seconds = 0] = url.match(YOUTUBE_START_PATTERN) ?? [];
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}

/** Returns the `source` of the VideoPlayer adapter, or null when `url` has to open outside the app. */
export function parseVideoSource(url) {
  const youTubeId = url.match(YOUTUBE_PATTERN)?.[1];
  if (youTubeId && !YOUTUBE_RESERVED_IDS.includes(youTubeId)) {
    return { type: 'youtube', videoId: youTubeId, startSec: parseStartSec(url) };
  }
  const [, vimeoId, pathHash] = url.match(VIMEO_PATTERN) ?? [];
  if (vimeoId) {
    const hash = pathHash ?? url.match(VIMEO_HASH_PATTERN)?.[1];
    return { type: 'vimeo', videoId: vimeoId, hash };
  }
  return FILE_PATTERN.test(url) ? { type: 'file', url } : null;
}

export function getHostName(url) {
  return url.match(/^https:\/\/(?:www\.)?([^/?#]+)/i)[1];
}
