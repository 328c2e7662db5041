import { checkInOperationTypes } from '../checkIns';
import { isTransientError } from '../httpClient';
import { metricOperationTypes } from '../metrics';
import { invalidateQueries } from '../queryKeys';
import { taskOperationTypes } from '../taskAssignments';

/**
 * Each type has:
 * - `createRequest(payload)`, which returns `{ path, body }`;
 * - `storeResponse(queryClient, response, payload)`, which writes the result into the cache, so that
 *   screens stay right when the refetch fails;
 * - `affectedKeys`, the queries to refetch once the server has accepted or refused the operation.
 */
const OPERATION_TYPES = {
  ...taskOperationTypes,
  ...checkInOperationTypes,
  ...metricOperationTypes,
};

export async function sendOperation(
  { http, queryClient },
  { type, payload, operationId, occurredAt },
) {
  const { createRequest, storeResponse, affectedKeys } = OPERATION_TYPES[type];
  const { path, body } = createRequest(payload);
  const sentAt = new Date().toISOString();
  try {
    const response = await http.post(path, { ...body, operationId, occurredAt, sentAt });
    // A read that started before the write would otherwise overwrite its result.
    await Promise.all(affectedKeys.map((queryKey) => queryClient.cancelQueries({ queryKey })));
    storeResponse(queryClient, response, payload);
    invalidateQueries(queryClient, affectedKeys);
  } catch (error) {
    if (!isTransientError(error)) {
      invalidateQueries(queryClient, affectedKeys);
    }
    throw error;
  }
}
