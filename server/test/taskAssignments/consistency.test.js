import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import fc from 'fast-check';

import { DAY_MS, HOUR_MS } from '../../src/utils/time.js';
import {
  createSquadWithBatch,
  getAssignmentPath,
  getBatch,
  getOwnAssignment,
  getTimeFromNow,
  sendCompletion,
  sendUndo,
} from '../support/taskFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

const ATHLETE_COUNT = 3;

const athleteIndexes = fc.nat(ATHLETE_COUNT - 1);
const actions = fc.oneof(
  fc.record({
    type: fc.constantFrom('complete', 'undo'),
    athleteIndex: athleteIndexes,
    queuedMs: fc.constantFrom(0, HOUR_MS, DAY_MS),
  }),
  fc.record({ type: fc.constant('replay'), operationIndex: fc.nat() }),
  fc.record({ type: fc.constantFrom('excuse', 'reverseExcuse'), athleteIndex: athleteIndexes }),
  fc.record({ type: fc.constant('editDeadline'), dueInMs: fc.constantFrom(null, 0, HOUR_MS) }),
  fc.record({ type: fc.constant('advanceTime'), durationMs: fc.constantFrom(1, HOUR_MS, DAY_MS) }),
);

/** Returns a function per action type. Each sends its request for `task` and returns the response. */
function createActionHandlers(task) {
  const { coach, batch, athletes } = task;
  const sentOperations = [];

  function sendOperation({ send, athlete, operationId, occurredAt }) {
    return send(server, { batch, athlete }, { operationId, occurredAt });
  }

  function sendNewOperation(send, { athleteIndex, queuedMs }) {
    sentOperations.push({
      send,
      athlete: athletes[athleteIndex],
      operationId: randomUUID(),
      occurredAt: getTimeFromNow(server, -queuedMs),
    });
    return sendOperation(sentOperations.at(-1));
  }

  const getExcusePath = ({ athleteIndex }) =>
    `${getAssignmentPath(batch, athletes[athleteIndex])}/excuse`;

  return {
    complete: (action) => sendNewOperation(sendCompletion, action),
    undo: (action) => sendNewOperation(sendUndo, action),
    replay: ({ operationIndex }) =>
      sentOperations.length > 0
        ? sendOperation(sentOperations[operationIndex % sentOperations.length])
        : undefined,
    excuse: (action) => coach.api.put(getExcusePath(action)),
    reverseExcuse: (action) => coach.api.delete(getExcusePath(action)),
    editDeadline: ({ dueInMs }) =>
      coach.api
        .patch(`/task-batches/${batch.id}`)
        .send({ deadline: dueInMs === null ? null : getTimeFromNow(server, dueInMs) }),
    advanceTime: ({ durationMs }) => server.clock.advanceTime(durationMs),
  };
}

function pickSharedFields({ id, state, isLate, completedAt }) {
  return { id, state, isLate, completedAt };
}

async function assertViewsAgree(task) {
  const { counts, assignments } = await getBatch(task);
  const ownAssignments = await Promise.all(
    task.athletes.map((athlete) => getOwnAssignment({ ...task, athlete })),
  );
  const countState = (state) => ownAssignments.filter((own) => own.state === state).length;

  assert.equal(counts.done + counts.open + counts.overdue, counts.total);
  assert.deepEqual(assignments.map(pickSharedFields), ownAssignments.map(pickSharedFields));
  assert.deepEqual(counts, {
    done: countState('done'),
    open: countState('open'),
    overdue: countState('overdue_open'),
    excused: countState('excused'),
    late: ownAssignments.filter(({ isLate }) => isLate).length,
    total: ATHLETE_COUNT - countState('excused'),
  });
}

test("for any order of actions, the counts add up and the athletes' and the coach's views agree", async () => {
  const property = fc.asyncProperty(
    fc.array(actions, { minLength: 8, maxLength: 16 }),
    async (sequence) => {
      const task = await createSquadWithBatch(server, {
        athleteCount: ATHLETE_COUNT,
        deadline: getTimeFromNow(server, HOUR_MS),
      });
      const handlers = createActionHandlers(task);

      for (const action of sequence) {
        const response = await handlers[action.type](action);

        assert.ok([undefined, 'UNDO_EXPIRED', 'TASK_ALREADY_DONE'].includes(response?.body.code));
        await assertViewsAgree(task);
      }
    },
  );

  await fc.assert(property, { seed: 20270308, numRuns: 25 });
});
