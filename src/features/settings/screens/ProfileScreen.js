import { useProfile, useProfileQuery } from '@/api/profile';
import { HealthSyncSetting } from '@/features/metrics';
import { ReminderSetting } from '@/features/reminders';
import { SyncNotice } from '@/features/sync';
import { NavBar, PageTitle, ScrollScreen, SectionHeader } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { AccountSection } from '../components/AccountSection';
import { ClubSection } from '../components/ClubSection';
import { DataSection } from '../components/DataSection';
import { IdentityCard } from '../components/IdentityCard';
import { SignOutButton } from '../components/SignOutButton';
import { getActiveRole } from '../utils/activeRole';

/** A tab for active members, and a pushed screen for everyone else. */
export function ProfileScreen() {
  const { t } = useTranslation();
  const query = useProfileQuery();
  const profile = useProfile();
  const role = getActiveRole(profile);

  return (
    <ScrollScreen
      navBar={!role && <NavBar title={t('common.tabs.Profile')} />}
      onRefresh={query.refetch}
    >
      {role && (
        <>
          <PageTitle overline={profile.membership.club.name} title={t('common.tabs.Profile')} />
          <SyncNotice query={query} />
        </>
      )}
      <IdentityCard profile={profile} />
      <AccountSection profile={profile} />
      {role === 'athlete' && (
        <>
          <SectionHeader title={t('settings.routine')} />
          <ReminderSetting />
          <HealthSyncSetting />
        </>
      )}
      {role && <ClubSection profile={profile} />}
      <DataSection profile={profile} />
      <SignOutButton />
    </ScrollScreen>
  );
}
