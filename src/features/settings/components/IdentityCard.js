import { StyleSheet } from 'react-native';

import { AppText, Avatar, Badge, Card, Column, Row } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { spacing } from '@/shared/theme';

import { getActiveRole } from '../utils/activeRole';

export function IdentityCard({ profile }) {
  const { t } = useTranslation();
  const role = getActiveRole(profile);
  return (
    <Card tone="accent">
      <Row gap="lg">
        <Avatar name={profile.displayName} size={64} />
        <Column fill>
          <AppText variant="subheading">{profile.displayName}</AppText>
          <AppText variant="secondary" numberOfLines={2}>
            {profile.email}
          </AppText>
          {role && (
            <Row wrap gap="xs" style={styles.badges}>
              <Badge tone="accent" label={t(`common.roles.${role}`)} />
              {profile.teams.map((team) => (
                <Badge key={team.id} label={team.name} />
              ))}
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { marginTop: spacing.sm },
});
