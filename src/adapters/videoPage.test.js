import { runInNewContext } from 'node:vm';

import { buildVideoPage } from './videoPage';

const YOUTUBE_SOURCE = { type: 'youtube', videoId: 'aB3-dE5_gH7', startSec: 90 };
const VIMEO_SOURCE = { type: 'vimeo', videoId: '123456', hash: 'ab12cd34ef' };
const FILE_SOURCE = { type: 'file', url: 'https://example.com/hips.mp4' };

/** Runs the page's script, as far as a browser would read it, against a minimal DOM. */
function runPage(source, playerApis) {
  const [, script] = buildVideoPage(source).match(/<script>([\s\S]*?)<\/script>/);
  const page = { messages: [], element: {} };
  page.window = { ReactNativeWebView: { postMessage: (data) => page.messages.push(data) } };
  const parent = { appendChild: () => {} };
  const document = {
    head: parent,
    getElementById: () => parent,
    createElement: () => page.element,
  };
  runInNewContext(script, { window: page.window, document, ...playerApis });
  return page;
}

function runYouTubePage() {
  const Player = jest.fn();
  const page = runPage(YOUTUBE_SOURCE, { YT: { Player } });
  page.window.onYouTubeIframeAPIReady();
  return { ...page, options: Player.mock.calls[0][1] };
}

async function runVimeoPage(ready) {
  const on = jest.fn();
  const Player = jest.fn(() => ({ ready, on }));
  const page = runPage(VIMEO_SOURCE, { Vimeo: { Player } });
  page.element.onload();
  await jest.advanceTimersByTimeAsync(0);
  return { ...page, options: Player.mock.calls[0][1], emitError: on.mock.calls[0][1] };
}

test('YouTube plays the video inline from its start time', () => {
  expect(runYouTubePage().options).toMatchObject({
    videoId: YOUTUBE_SOURCE.videoId,
    playerVars: { start: 90, playsinline: 1 },
  });
});

test('a removed YouTube video posts an error', () => {
  const { options, messages } = runYouTubePage();

  options.events.onError({ data: 100 });

  expect(messages).toEqual(['error']);
});

test('a player script that cannot load posts an error', () => {
  const { element, messages } = runPage(YOUTUBE_SOURCE);

  element.onerror();

  expect(messages).toEqual(['error']);
});

test('an unlisted Vimeo video is requested with its hash', async () => {
  const { options } = await runVimeoPage(() => Promise.resolve());

  expect(options.url).toBe('https://player.vimeo.com/video/123456?h=ab12cd34ef');
});

test('a removed Vimeo video posts an error', async () => {
  const { messages } = await runVimeoPage(() => Promise.reject(new Error('Not found')));

  expect(messages).toEqual(['error']);
});

test('a refused autoplay on Vimeo is no error', async () => {
  const { messages, emitError } = await runVimeoPage(() => Promise.resolve());

  emitError({ name: 'NotAllowedError', method: 'play' });

  expect(messages).toEqual(['ready']);
});

test.each([
  ['onloadedmetadata', 'ready'],
  ['onerror', 'error'],
])('%s of a file posts "%s"', (eventName, expectedMessage) => {
  const { element, messages } = runPage(FILE_SOURCE);

  element[eventName]();

  expect(messages).toEqual([expectedMessage]);
});

test('markup in a link stays text', () => {
  const url = `https://example.com/"'</script><b>x</b>.mp4`;

  expect(runPage({ type: 'file', url }).element.src).toBe(url);
});
