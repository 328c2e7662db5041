import { requireActiveMember, requireAthlete } from '../../http/access.js';
import { requireRecord } from '../../http/errors.js';
import { createPage, cursorTypes, decodeCursor } from '../../http/paging.js';
import { completeAssignment, requireListedAssignment, undoCompletion } from './completion.js';
import { findAssignmentRow, listClosedAssignmentRows, listOpenAssignments } from './queries.js';
import { toTaskAssignment } from './serialization.js';

const isNullableTimestamp = (value) => value === null || cursorTypes.timestamp(value);

async function getOpenPage(db, { athleteId, now, cursor, limit }) {
  const after = decodeCursor(cursor, [
    isNullableTimestamp,
    cursorTypes.timestamp,
    cursorTypes.uuid,
  ]);
  const items = await listOpenAssignments(db, { athleteId, now, limit: limit + 1, after });
  return createPage(items, limit, ({ deadline, createdAt, id }) => [deadline, createdAt, id]);
}

async function getClosedPage(db, { athleteId, now, cursor, limit }) {
  const after = decodeCursor(cursor, [cursorTypes.timestamp, cursorTypes.uuid]);
  const rows = await listClosedAssignmentRows(db, { athleteId, now, limit: limit + 1, after });
  const page = createPage(rows, limit, (row) => [row.completedAt ?? row.excusedAt, row.id]);
  return { ...page, items: page.items.map(toTaskAssignment) };
}

export function addTaskAssignmentRoutes(router, { pool, clock }) {
  function createOperationHandler(applyOperation) {
    return async ({ caller, params, body }, response) => {
      requireActiveMember(caller);
      const target = { id: params.id, athleteId: caller.id, now: clock.now() };
      await applyOperation(pool, { ...target, operation: body });
      response.json(toTaskAssignment(requireRecord(await findAssignmentRow(pool, target))));
    };
  }

  router.get('/task-assignments', async ({ caller, query }, response) => {
    requireAthlete(caller);
    const { completed, cursor, limit } = query;
    const getPage = completed ? getClosedPage : getOpenPage;
    response.json(await getPage(pool, { athleteId: caller.id, now: clock.now(), cursor, limit }));
  });

  router.get('/task-assignments/:id', async ({ caller, params }, response) => {
    requireActiveMember(caller);
    const target = { id: params.id, athleteId: caller.id, now: clock.now() };
    response.json(toTaskAssignment(requireListedAssignment(await findAssignmentRow(pool, target))));
  });

  router.post('/task-assignments/:id/complete', createOperationHandler(completeAssignment));
  router.post('/task-assignments/:id/undo', createOperationHandler(undoCompletion));
}
