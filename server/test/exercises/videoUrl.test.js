import assert from 'node:assert/strict';
import { test } from 'node:test';

import { normalizeVideoUrl } from '../../src/features/exercises/videoUrl.js';

const NORMALIZED_LINKS = [
  ['https://youtu.be/dQw4w9WgXcQ?si=abc&t=90', 'https://youtu.be/dQw4w9WgXcQ?si=abc&t=90'],
  ['youtu.be/dQw4w9WgXcQ', 'https://youtu.be/dQw4w9WgXcQ'],
  ['http://vimeo.com/123', 'https://vimeo.com/123'],
  ['HTTP://Vimeo.com/123', 'https://vimeo.com/123'],
  ['//example.com/Roll.mp4', 'https://example.com/Roll.mp4'],
  ['example.com:8443/roll.mp4', 'https://example.com:8443/roll.mp4'],
  ['', null],
];

const INVALID_LINKS = [
  'javascript:alert(1)',
  'ftp://example.com/roll.mp4',
  'mailto:dana@example.com',
  'https://youtube.com@example.com/',
  'https://',
  'foamroll',
  'youtu.be/dQw4w9WgXcQ watch this',
];

for (const [link, expectedUrl] of NORMALIZED_LINKS) {
  test(`"${link}" becomes ${expectedUrl}`, () => {
    assert.equal(normalizeVideoUrl(link), expectedUrl);
  });
}

for (const link of INVALID_LINKS) {
  test(`"${link}" is refused`, () => {
    assert.throws(() => normalizeVideoUrl(link), { fieldErrors: { videoUrl: 'INVALID' } });
  });
}

test('a link that percent-encoding makes longer than 2,000 characters is refused', () => {
  assert.throws(() => normalizeVideoUrl(`example.com/${'ü'.repeat(400)}`), {
    fieldErrors: { videoUrl: 'TOO_LONG' },
  });
});
