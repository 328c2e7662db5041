import { screen } from '@testing-library/react-native';

import { buildTaskBatch } from './complianceFactories';
import { buildProfile } from './factories';
import { openTab, pressButton, renderApp } from './renderApp';

/** Signs a coach in and opens the Tasks tab. Each of `tasks` holds overrides for `buildTaskBatch`. */
export async function openCompliance({ tasks = [{}], ...records } = {}) {
  const profile = buildProfile({ role: 'coach' });
  const taskBatches = tasks.map((overrides) => buildTaskBatch(profile.teams[0], overrides));
  const app = await renderApp({ profile, taskBatches, ...records });
  await openTab('Tasks');
  return app;
}

/** Opens the screen of the team's only task, which is returned as `batch`. */
export async function openSentTask(overrides) {
  const app = await openCompliance({ tasks: [overrides] });
  const [batch] = app.api.records.taskBatches;
  await pressButton(/Whole team|\d athlete/);
  await screen.findByText('Avg effort');
  return { ...app, batch };
}
