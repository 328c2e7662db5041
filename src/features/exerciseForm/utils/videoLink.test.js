import { isValidVideoLink } from './videoLink';

test.each([
  '',
  ' youtu.be/abcdefghijk?si=x ',
  'HTTP://Example.com',
  'https://www.example.com/@coach/video?t=1#top',
])('the video link %j is accepted', (text) => {
  expect(isValidVideoLink(text)).toBe(true);
});

test.each(['stretching', 'Watch example.com/a', 'ftp://example.com/a', 'coach@example.com'])(
  'the video link %j is refused',
  (text) => {
    expect(isValidVideoLink(text)).toBe(false);
  },
);
