import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that opens an assignment. It is stable, so that memoised rows stay so. */
export function useOpenTask() {
  const navigation = useNavigation();
  return useCallback(
    ({ id }) => navigation.navigate('TaskDetail', { assignmentId: id }),
    [navigation],
  );
}
