import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, notifyManager, onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { NOW } from './factories';
import { takeContractViolations } from './fakeApi/contract';

setUpTests();
notifyManager.setNotifyFunction((notify) => act(notify));

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  onlineManager.setOnline(true);
  focusManager.setFocused(undefined);
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.clearAllTimers();
  expect(takeContractViolations()).toEqual([]);
});
