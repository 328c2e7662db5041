import { parseVideoSource } from './videoSource';

const VIDEO_ID = 'aB3-dE5_gH7';

test.each([
  [`https://www.youtube.com/watch?v=${VIDEO_ID}`, 0],
  [`https://m.youtube.com/watch?app=desktop&v=${VIDEO_ID}&list=PL1`, 0],
  [`https://youtube.com/watch?t=90s&v=${VIDEO_ID}`, 90],
  [`https://youtu.be/${VIDEO_ID}?si=t4Xk`, 0],
  [`https://youtu.be/${VIDEO_ID}?si=t4Xk&t=90`, 90],
  [`https://youtu.be/${VIDEO_ID}?t=1m30s`, 90],
  [`https://youtu.be/${VIDEO_ID}#t=1h2m`, 3720],
  [`https://youtu.be/${VIDEO_ID}?t=soon`, 0],
  [`https://youtube.com/shorts/${VIDEO_ID}?si=t4Xk`, 0],
  [`https://www.youtube.com/live/${VIDEO_ID}`, 0],
  [`https://www.youtube-nocookie.com/embed/${VIDEO_ID}?start=15`, 15],
])('%s plays on YouTube from second %i', (url, startSec) => {
  expect(parseVideoSource(url)).toEqual({ type: 'youtube', videoId: VIDEO_ID, startSec });
});

test.each([
  ['https://vimeo.com/123456', undefined],
  ['https://vimeo.com/123456?share=copy', undefined],
  ['https://vimeo.com/123456/ab12cd34ef', 'ab12cd34ef'],
  ['https://player.vimeo.com/video/123456?h=ab12cd34ef', 'ab12cd34ef'],
])('%s plays on Vimeo with hash %s', (url, hash) => {
  expect(parseVideoSource(url)).toEqual({ type: 'vimeo', videoId: '123456', hash });
});

test.each(['https://example.com/hips.mp4', 'https://example.com/clips/IMG_1.MOV?token=1'])(
  '%s plays as a file',
  (url) => {
    expect(parseVideoSource(url)).toEqual({ type: 'file', url });
  },
);

test.each([
  'https://example.com/reel/hips',
  'https://example.com/view?file=hips.mp4',
  'https://example.mov/',
  'https://www.youtube.com/playlist?list=PL1',
  'https://www.youtube.com/embed/videoseries?list=PL1',
  `https://youtu.be/${VIDEO_ID}extra`,
  `https://youtube.com.example.com/watch?v=${VIDEO_ID}`,
  'https://vimeo.com/channels/recovery',
])('%s has no player', (url) => {
  expect(parseVideoSource(url)).toBeNull();
});
