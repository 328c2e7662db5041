import { randomUUID } from 'node:crypto';

import { buildExercise } from '../factories';
import { Refusal } from './refusal';

function buildOpenAssignment({ athleteId, displayName, status }) {
  return {
    id: randomUUID(),
    athleteId,
    displayName,
    state: 'open',
    isLate: false,
    completedAt: null,
    effort: null,
    comment: null,
    nudgedAt: null,
    wellnessStatus: status,
  };
}

function buildSentBatch({ profile, squad }, input) {
  const { teamId, athleteIds, deadline = null, templateId, ...exercise } = input;
  const recipients = squad.filter(({ athleteId }) => athleteIds?.includes(athleteId) ?? true);
  const total = recipients.length;
  return {
    ...buildExercise(exercise),
    teamId,
    teamName: profile.teams.find(({ id }) => id === teamId).name,
    coachName: profile.displayName,
    isWholeTeam: !athleteIds,
    deadline,
    createdAt: new Date().toISOString(),
    withdrawnAt: null,
    counts: { done: 0, open: total, overdue: 0, total, late: 0, excused: 0 },
    averageEffort: null,
    assignments: recipients.map(buildOpenAssignment),
  };
}

export const taskBatchHandlers = {
  createTaskBatch({ records, body }) {
    if (!records.taskBatches.some(({ id }) => id === body.id)) {
      records.taskBatches.unshift(buildSentBatch(records, body));
    }
    return records.taskBatches.find(({ id }) => id === body.id);
  },
  listTemplates: ({ records }) => ({ items: records.templates }),
  saveTemplate({ records, pathParams, body }) {
    const template = buildExercise({ ...body, id: pathParams.id });
    records.templates = [template, ...records.templates.filter(({ id }) => id !== template.id)];
    return template;
  },
  deleteTemplate({ records, pathParams }) {
    if (!records.templates.some(({ id }) => id === pathParams.id)) {
      throw new Refusal(404, 'NOT_FOUND');
    }
    records.templates = records.templates.filter(({ id }) => id !== pathParams.id);
  },
};
