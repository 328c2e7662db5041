import axios, { AxiosError } from 'axios';

import { accountHandlers } from './accounts';
import { checkInHandlers } from './checkIns';
import { clubHandlers } from './clubs';
import { complianceHandlers } from './compliance';
import { checkRequestBody, checkResponseBody, findRoute } from './contract';
import { metricHandlers } from './metrics';
import { Refusal } from './refusal';
import { squadHandlers } from './squad';
import { taskAssignmentHandlers } from './taskAssignments';
import { taskBatchHandlers } from './taskBatches';

/** By operationId. A handler takes `{ records, pathParams, query, body, token }` and returns the body. */
const DEFAULT_HANDLERS = {
  ...accountHandlers,
  ...checkInHandlers,
  ...clubHandlers,
  ...complianceHandlers,
  ...metricHandlers,
  ...squadHandlers,
  ...taskAssignmentHandlers,
  ...taskBatchHandlers,
};

const LIST_RECORDS = [
  'assignments',
  'checkIns',
  'memberships',
  'metrics',
  'squad',
  'taskBatches',
  'teams',
  'templates',
];

function cloneJson(value) {
  return value === undefined ? undefined : JSON.parse(JSON.stringify(value));
}

/**
 * An in-memory API behind axios. It stores and returns `records`; business rules are tested on the
 * server. A test can replace entries of `handlers`, or set `isReachable` to false.
 */
export function createFakeApi(initialRecords) {
  const requests = [];
  const api = {
    records: { ...Object.fromEntries(LIST_RECORDS.map((name) => [name, []])), ...initialRecords },
    handlers: { ...DEFAULT_HANDLERS },
    isReachable: true,
    /** The requests that reached `operationId`, or any route without it. */
    getRequests: (operationId) =>
      requests.filter((request) => !operationId || request.operationId === operationId),
    /** Makes `operationId` answer with an error. Returns a function that restores it. */
    refuseRequests(operationId, status, code, details) {
      api.handlers[operationId] = () => {
        throw new Refusal(status, code, details);
      };
      return () => {
        api.handlers[operationId] = DEFAULT_HANDLERS[operationId];
      };
    },
  };

  async function handleRequest({ method, url, params, data, headers }) {
    const route = findRoute(method, url);
    const request = {
      operationId: route.operationId,
      pathParams: { ...url.match(route.pattern).groups },
      query: params ?? {},
      body: data && JSON.parse(data),
      token: headers.Authorization?.slice('Bearer '.length),
    };
    requests.push(request);
    checkRequestBody(route, request.body);
    const body = cloneJson(
      await api.handlers[route.operationId]({ ...request, records: api.records }),
    );
    checkResponseBody(route, body);
    return { status: route.successStatus, data: body };
  }

  axios.defaults.adapter = async (config) => {
    if (!api.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    try {
      return await handleRequest(config);
    } catch (error) {
      const response =
        error instanceof Refusal ? { status: error.status, data: error.body } : undefined;
      throw new AxiosError(error.message, error.code, config, null, response);
    }
  };

  return api;
}
