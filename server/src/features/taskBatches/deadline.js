import { createFieldError } from '../../http/errors.js';

export function parseDeadline(timestamp) {
  return timestamp ? new Date(timestamp) : null;
}

export function rejectPastDeadline(deadline, now) {
  if (deadline && deadline < now) {
    throw createFieldError('deadline', 'IN_PAST');
  }
}
