import { requireCoachedTeam } from '../../http/access.js';
import { ApiError } from '../../http/errors.js';

/**
 * Returns `record`, a batch or one of its assignments, if `caller` coaches its team and the batch is
 * not withdrawn. `record` is null when it does not exist.
 */
export function requireEditableTask(caller, record) {
  requireCoachedTeam(caller, record?.teamId);
  if (record.withdrawnAt) {
    throw new ApiError('TASK_WITHDRAWN');
  }
  return record;
}
