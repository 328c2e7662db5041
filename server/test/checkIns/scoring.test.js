import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createSquad } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { buildAnswers, postCheckIn } from '../support/wellnessFactories.js';

const server = await setUpTestServer();

const SCORING_CASES = [
  { ratings: [5, 5, 5, 1, 1, 1], score: 0, status: 'red', flaggedItem: 'soreness' },
  { ratings: [3, 3, 3, 3, 2, 2], score: 42, status: 'red', flaggedItem: 'hydration' },
  { ratings: [3, 3, 3, 3, 3, 2], score: 46, status: 'amber', flaggedItem: 'readiness' },
  { ratings: [2, 2, 2, 4, 3, 3], score: 67, status: 'amber', flaggedItem: 'hydration' },
  { ratings: [2, 2, 2, 4, 4, 3], score: 71, status: 'green', flaggedItem: null },
  { ratings: [5, 1, 1, 5, 5, 5], score: 83, status: 'amber', flaggedItem: 'soreness' },
  { ratings: [1, 1, 1, 5, 5, 5], score: 100, status: 'green', flaggedItem: null },
];

for (const { ratings, ...expected } of SCORING_CASES) {
  test(`the answers ${ratings.join(' ')} score ${expected.score} and are ${expected.status}`, async () => {
    const { athlete } = await createSquad(server);

    const { body } = await postCheckIn(server, athlete, buildAnswers(ratings));

    const { score, status, flaggedItem } = body;
    assert.deepEqual({ score, status, flaggedItem }, expected);
  });
}

const HALF_POINT_CASES = [
  { ratings: [5, 5, 5, 2, 2, 2], score: 13 },
  { ratings: [4, 4, 4, 3, 3, 3], score: 38 },
  { ratings: [3, 3, 3, 4, 4, 4], score: 63 },
  { ratings: [2, 2, 2, 5, 5, 5], score: 88 },
];

for (const { ratings, score } of HALF_POINT_CASES) {
  test(`a score of ${score - 0.5} rounds up to ${score}`, async () => {
    const { athlete } = await createSquad(server);

    const { body } = await postCheckIn(server, athlete, buildAnswers(ratings));

    assert.equal(body.score, score);
  });
}

test('a score or status in the request is ignored', async () => {
  const { athlete } = await createSquad(server);

  const { body } = await postCheckIn(server, athlete, { score: 1, status: 'red' });

  assert.deepEqual([body.score, body.status], [75, 'green']);
});
