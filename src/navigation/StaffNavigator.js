import { useProfile } from '@/api/profile';
import {
  ClubScreen,
  ClubSettingsScreen,
  MembersScreen,
  TeamDetailScreen,
  TeamMembersScreen,
  TeamsScreen,
} from '@/features/club';
import { ComplianceScreen, TaskBatchScreen } from '@/features/compliance';
import { MetricHistoryScreen } from '@/features/metrics';
import { ProfileScreen } from '@/features/settings';
import { AthleteDetailScreen, SquadScreen } from '@/features/squad';
import { NotSentScreen } from '@/features/sync';
import { AssignTaskScreen, EditTaskScreen } from '@/features/taskAssignment';
import { NoTeamScreen } from '@/features/teamSelection';
import { LibraryScreen, TemplateEditorScreen } from '@/features/templates';

import {
  formScreenOptions,
  Stack,
  stackScreenOptions,
  Tab,
  useTabScreenOptions,
} from './navigators';

function useStaffRoles() {
  const { membership, teams } = useProfile();
  const hasTeam = teams.length > 0;
  const isManager = membership.role === 'manager';
  return { isManager, hasTeam, isCoach: !isManager || hasTeam };
}

function StaffTabs() {
  const { isManager, isCoach, hasTeam } = useStaffRoles();
  return (
    <Tab.Navigator screenOptions={useTabScreenOptions()}>
      {isCoach && (
        <Tab.Group navigationKey={String(hasTeam)}>
          <Tab.Screen name="Squad" component={hasTeam ? SquadScreen : NoTeamScreen} />
          <Tab.Screen name="Tasks" component={hasTeam ? ComplianceScreen : NoTeamScreen} />
          <Tab.Screen name="Library" component={LibraryScreen} />
        </Tab.Group>
      )}
      {isManager && <Tab.Screen name="Club" component={ClubScreen} />}
      {!isCoach && (
        <Tab.Group>
          <Tab.Screen name="Members" component={MembersScreen} />
          <Tab.Screen name="Teams" component={TeamsScreen} />
        </Tab.Group>
      )}
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}

/** Coaches and the manager share a navigator, because a manager who is placed in a team is both. */
export function StaffNavigator() {
  const { isManager, isCoach, hasTeam } = useStaffRoles();
  return (
    <Stack.Navigator screenOptions={stackScreenOptions}>
      <Stack.Screen name="Tabs" component={StaffTabs} />
      <Stack.Screen name="NotSent" component={NotSentScreen} />
      {isCoach && (
        <Stack.Screen
          name="TemplateEditor"
          component={TemplateEditorScreen}
          options={formScreenOptions}
        />
      )}
      {hasTeam && (
        <Stack.Group>
          <Stack.Screen name="AthleteDetail" component={AthleteDetailScreen} />
          <Stack.Screen name="MetricHistory" component={MetricHistoryScreen} />
          <Stack.Screen name="TaskBatch" component={TaskBatchScreen} />
          <Stack.Screen
            name="AssignTask"
            component={AssignTaskScreen}
            options={formScreenOptions}
          />
          <Stack.Screen name="EditTask" component={EditTaskScreen} options={formScreenOptions} />
        </Stack.Group>
      )}
      {isManager && (
        <Stack.Group>
          <Stack.Screen name="ClubSettings" component={ClubSettingsScreen} />
          <Stack.Screen name="TeamDetail" component={TeamDetailScreen} />
          <Stack.Screen
            name="TeamMembers"
            component={TeamMembersScreen}
            options={formScreenOptions}
          />
        </Stack.Group>
      )}
      {isManager && isCoach && (
        <Stack.Group>
          <Stack.Screen name="Members" component={MembersScreen} />
          <Stack.Screen name="Teams" component={TeamsScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
