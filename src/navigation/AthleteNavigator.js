import { CheckInScreen } from '@/features/checkIns';
import {
  AddMetricScreen,
  HealthSyncProvider,
  MetricHistoryScreen,
  MetricsScreen,
} from '@/features/metrics';
import { ProgressScreen } from '@/features/progress';
import { ReminderScheduler } from '@/features/reminders';
import { ProfileScreen } from '@/features/settings';
import { NotSentScreen } from '@/features/sync';
import { TaskDetailScreen, TaskListScreen } from '@/features/tasks';
import { TodayScreen } from '@/features/today';

import {
  formScreenOptions,
  Stack,
  stackScreenOptions,
  Tab,
  useTabScreenOptions,
} from './navigators';

function AthleteTabs() {
  return (
    <>
      <ReminderScheduler />
      <Tab.Navigator screenOptions={useTabScreenOptions()}>
        <Tab.Screen name="Today" component={TodayScreen} />
        <Tab.Screen name="Tasks" component={TaskListScreen} />
        <Tab.Screen name="Progress" component={ProgressScreen} />
        <Tab.Screen name="Metrics" component={MetricsScreen} />
        <Tab.Screen name="Profile" component={ProfileScreen} />
      </Tab.Navigator>
    </>
  );
}

export function AthleteNavigator() {
  return (
    <HealthSyncProvider>
      <Stack.Navigator screenOptions={stackScreenOptions}>
        <Stack.Screen name="Tabs" component={AthleteTabs} />
        <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
        <Stack.Screen name="MetricHistory" component={MetricHistoryScreen} />
        <Stack.Screen name="NotSent" component={NotSentScreen} />
        <Stack.Group screenOptions={formScreenOptions}>
          <Stack.Screen name="CheckIn" component={CheckInScreen} />
          <Stack.Screen name="AddMetric" component={AddMetricScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </HealthSyncProvider>
  );
}
