import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'node:crypto';

import { storageKeys } from '@/storage/storageKeys';

import { NOW } from './factories';

/** Leaves the completion of `assignment` in the offline queue of `profile`, as an earlier run would. */
export function storeUnsentCompletion(profile, assignment) {
  const operation = {
    operationId: randomUUID(),
    type: 'completeTask',
    payload: { assignmentId: assignment.id, title: assignment.title, effort: null, comment: null },
    occurredAt: NOW.toISOString(),
    errorCode: null,
  };
  return AsyncStorage.setItem(
    storageKeys.getOperationQueueKey(profile.id),
    JSON.stringify([operation]),
  );
}

export function buildMagicLinkUrl(token) {
  return `fettle://magic-link?token=${token}`;
}
