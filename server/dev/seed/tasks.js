import { addMilliseconds, DAY_MS, HOUR_MS } from '../../src/utils/time.js';
import { TEMPLATE_EXERCISES } from './exercises.js';
import { TASK_SCHEDULE, TEMPLATE_OWNER } from './taskSchedule.js';

const DEFAULT_COMPLETION_PROBABILITY = 0.95;
const LATE_PROBABILITY = 0.08;
const EFFORT_PROBABILITY = 0.8;
const COMMENT_PROBABILITY = 0.12;
const EFFORTS = [1, 2, 2, 2, 3, 3, 3, 4];
const COMMENTS = [
  'Left calf still tight',
  'Felt much looser afterwards',
  'Harder than it looks',
  'Did it straight after work',
  'Right side is stiffer than the left',
];

function buildTemplates({ club, random, calendar }) {
  return TEMPLATE_EXERCISES.map((exercise, index) => ({
    id: random.getUuid(),
    coachId: club.userIdsByName[TEMPLATE_OWNER],
    clubId: club.id,
    ...exercise,
    lastUsedAt: calendar.getInstant(-1 - index, 12),
  }));
}

function buildBatch({ club, random, calendar }, task, templates) {
  const createdAt = calendar.getInstant(...task.sent);
  return {
    id: random.getUuid(),
    teamId: club.teamIdsByName[task.team],
    coachId: club.userIdsByName[task.coach],
    templateId: templates.find(({ title }) => title === task.exercise.title)?.id ?? null,
    ...task.exercise,
    isWholeTeam: !task.recipients,
    deadline: task.due ? calendar.getDeadline(...task.due) : null,
    createdAt,
    withdrawnAt: task.isWithdrawn ? addMilliseconds(createdAt, DAY_MS) : null,
  };
}

function pickOutcome({ random, calendar }, task, batch, athlete) {
  const fixedOutcome = task.outcomes?.[athlete.name] ?? task.defaultOutcome;
  if (fixedOutcome) {
    return fixedOutcome;
  }
  const probability =
    task.completionProbability ?? athlete.completionProbability ?? DEFAULT_COMPLETION_PROBABILITY;
  if (!random.getBoolean(probability)) {
    return 'open';
  }
  const isPastDeadline = batch.deadline !== null && batch.deadline < calendar.now;
  return isPastDeadline && random.getBoolean(LATE_PROBABILITY) ? 'late' : 'onTime';
}

/** Returns an instant in the hours before the deadline, or after it when `isLate`. */
function pickCompletionTime({ random, calendar }, batch, isLate) {
  if (isLate) {
    return addMilliseconds(batch.deadline, random.getNumber(0.5, 1.9) * HOUR_MS);
  }
  const endTime = Math.min(
    batch.withdrawnAt ?? batch.deadline ?? addMilliseconds(batch.createdAt, DAY_MS),
    calendar.getInstant(-1, 22),
  );
  const startTime = Math.max(batch.createdAt, endTime - 10 * HOUR_MS);
  return new Date(random.getNumber(startTime, endTime));
}

function buildAssignment(context, batch, athlete, outcome) {
  const { random } = context;
  const isDone = outcome === 'onTime' || outcome === 'late';
  const completedAt = isDone ? pickCompletionTime(context, batch, outcome === 'late') : null;
  return {
    id: random.getUuid(),
    batchId: batch.id,
    athleteId: athlete.id,
    completedAt,
    effort: isDone && random.getBoolean(EFFORT_PROBABILITY) ? random.pickItem(EFFORTS) : null,
    comment: isDone && random.getBoolean(COMMENT_PROBABILITY) ? random.pickItem(COMMENTS) : null,
    excusedAt: outcome === 'excused' ? addMilliseconds(batch.createdAt, HOUR_MS) : null,
    lastOperationAt: completedAt,
  };
}

function buildNudge({ random, calendar }, batch, assignment) {
  return {
    id: random.getUuid(),
    assignmentId: assignment.id,
    athleteId: assignment.athleteId,
    coachId: batch.coachId,
    sentAt: calendar.getPastInstant(0, 9.2),
  };
}

function listRecipients(club, { team, recipients }) {
  return club.athletes.filter(({ name, teams }) =>
    recipients ? recipients.includes(name) : teams.includes(team),
  );
}

/** Returns rows by table name, in insertion order. */
export function buildTaskTables(context) {
  const templates = buildTemplates(context);
  const batches = [];
  const assignments = [];
  const nudges = [];
  for (const task of TASK_SCHEDULE) {
    const batch = buildBatch(context, task, templates);
    batches.push(batch);
    for (const athlete of listRecipients(context.club, task)) {
      const outcome = pickOutcome(context, task, batch, athlete);
      const assignment = buildAssignment(context, batch, athlete, outcome);
      assignments.push(assignment);
      if (outcome === 'nudged') {
        nudges.push(buildNudge(context, batch, assignment));
      }
    }
  }
  return {
    exercise_templates: templates,
    task_batches: batches,
    task_assignments: assignments,
    nudges,
  };
}
