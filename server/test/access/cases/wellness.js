import {
  buildReading,
  postCheckIn,
  postManualMetric,
  postReadings,
} from '../../support/wellnessFactories.js';
import { ATHLETES } from '../accessTable.js';

const ATHLETE_ROUTE = { allowed: ATHLETES, refusal: 'FORBIDDEN' };
const ATHLETE_RECORD = { allowed: ['athlete', 'coach'], refusal: 'NOT_FOUND' };

export const wellnessCases = [
  {
    operationId: 'submitCheckIn',
    ...ATHLETE_ROUTE,
    sendRequest: (api, { server }) => postCheckIn(server, { api }),
  },
  {
    operationId: 'getToday',
    ...ATHLETE_ROUTE,
    sendRequest: (api) => api.get('/me/today?tz=UTC'),
  },
  {
    operationId: 'getSquad',
    allowed: ['coach'],
    refusal: 'NOT_FOUND',
    sendRequest: (api, { team }) => api.get(`/teams/${team.id}/squad`),
  },
  {
    operationId: 'getTrends',
    ...ATHLETE_RECORD,
    sendRequest: (api, { athlete }) => api.get(`/athletes/${athlete.id}/trends`),
  },
  {
    operationId: 'addManualMetric',
    ...ATHLETE_ROUTE,
    sendRequest: (api, { server }) => postManualMetric(server, { api }),
  },
  {
    operationId: 'syncMetrics',
    ...ATHLETE_ROUTE,
    sendRequest: (api, { server }) => postReadings({ api }, [buildReading(server)]),
  },
  {
    operationId: 'deleteManualMetric',
    allowed: ['athlete'],
    refusal: 'NOT_FOUND',
    async sendRequest(api, { server, athlete }) {
      const { body } = await postManualMetric(server, athlete).expect(200);
      return api.delete(`/metrics/${body.metric.id}`);
    },
  },
  {
    operationId: 'getMetricSummaries',
    ...ATHLETE_RECORD,
    sendRequest: (api, { athlete }) => api.get(`/athletes/${athlete.id}/metrics`),
  },
  {
    operationId: 'listMetricHistory',
    ...ATHLETE_RECORD,
    sendRequest: (api, { athlete }) => api.get(`/athletes/${athlete.id}/metrics/resting_hr`),
  },
];
