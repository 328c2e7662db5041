import { buildBatchAssignment, buildTaskBatch } from '../complianceFactories';
import { buildExercise } from '../factories';
import { Refusal } from './refusal';

function buildSentBatch({ profile, squad }, { teamId, athleteIds, templateId, ...fields }) {
  const team = profile.teams.find(({ id }) => id === teamId);
  const recipients = squad.filter(({ athleteId }) => athleteIds?.includes(athleteId) ?? true);
  return buildTaskBatch(team, {
    ...fields,
    coachName: profile.displayName,
    isWholeTeam: !athleteIds,
    createdAt: new Date().toISOString(),
    assignments: recipients.map(({ athleteId, displayName, status }) =>
      buildBatchAssignment({ athleteId, displayName, wellnessStatus: status }),
    ),
  });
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
