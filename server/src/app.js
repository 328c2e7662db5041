import express from 'express';
import helmet from 'helmet';

import { addAccountRoutes } from './features/accounts/routes.js';
import { addAuthRoutes, addPublicAuthRoutes } from './features/auth/routes.js';
import { addCheckInRoutes } from './features/checkIns/routes.js';
import { addClubRoutes, addPublicClubRoutes } from './features/clubs/routes.js';
import { addComplianceRoutes } from './features/compliance/routes.js';
import { addHealthRoutes } from './features/health/routes.js';
import { addMembershipRoutes } from './features/memberships/routes.js';
import { addMetricRoutes } from './features/metrics/routes.js';
import { addNudgeRoutes } from './features/nudges/routes.js';
import { addSquadRoutes } from './features/squad/routes.js';
import { addTaskAssignmentRoutes } from './features/taskAssignments/routes.js';
import { addTaskBatchRoutes } from './features/taskBatches/routes.js';
import { addTeamRoutes } from './features/teams/routes.js';
import { addTemplateRoutes } from './features/templates/routes.js';
import { addTodayRoutes } from './features/today/routes.js';
import { createAuthentication } from './http/authentication.js';
import { createErrorHandler } from './http/errorHandler.js';
import { createRequestLog } from './http/requestLog.js';
import { normalizeText } from './http/textNormalization.js';
import { createOpenApiValidator } from './http/validation.js';

function preventCaching(_request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

/**
 * @param {object} dependencies
 * @param {import('pg').Pool} dependencies.pool
 * @param {{ now: () => Date }} dependencies.clock
 * @param {{ sendMail: (message: object) => Promise<unknown> }} dependencies.mailer
 * @param {{ registerToken: Function, sendNudge: Function }} dependencies.pushGateway
 * @param {import('pino').Logger} dependencies.logger
 * @param {{ publicUrl: string, trustProxyHops: number, validateResponses?: boolean }} dependencies.config
 */
export function createApp(dependencies) {
  const { config, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.trustProxyHops);
  app.set('etag', false);

  app.use(createRequestLog(logger));
  app.use(helmet());
  app.use(preventCaching);
  app.use(express.json({ limit: '256kb' }));
  app.use(normalizeText);
  app.use(createOpenApiValidator(config));

  addHealthRoutes(app, dependencies);
  addPublicAuthRoutes(app, dependencies);
  addPublicClubRoutes(app, dependencies);

  // Every route below requires a session.
  app.use(createAuthentication(dependencies));
  addAuthRoutes(app, dependencies);
  addAccountRoutes(app, dependencies);
  addClubRoutes(app, dependencies);
  addMembershipRoutes(app, dependencies);
  addTeamRoutes(app, dependencies);
  addTemplateRoutes(app, dependencies);
  addTaskBatchRoutes(app, dependencies);
  addTaskAssignmentRoutes(app, dependencies);
  addComplianceRoutes(app, dependencies);
  addNudgeRoutes(app, dependencies);
  addCheckInRoutes(app, dependencies);
  addSquadRoutes(app, dependencies);
  addTodayRoutes(app, dependencies);
  addMetricRoutes(app, dependencies);

  app.use(createErrorHandler(logger));
  return app;
}
