import { buildProfile } from './factories';
import { createFakeHealthSource } from './fakeHealthSource';
import { openTab, pressButton, renderApp } from './renderApp';

/** Starts the app as an athlete. Other options go to `renderApp`. */
export async function openMetricsTab({ healthSource = createFakeHealthSource(), ...options } = {}) {
  const app = await renderApp({ profile: buildProfile(), adapters: { healthSource }, ...options });
  await openTab('Metrics');
  return { ...app, healthSource };
}

export async function connectHealthSource() {
  await pressButton('Connect Health Connect');
  await pressButton('Agree and connect');
}
