import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Shirt from 'lucide-react-native/icons/shirt';
import { memo } from 'react';

import { AppText, Badge, Card, Column, IconAvatar, Row } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors } from '@/shared/theme';

export const TeamCard = memo(function TeamCard({ team }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('TeamDetail', { teamId: team.id })}>
      <Row gap="md">
        <IconAvatar icon={Shirt} size={48} />
        <Column fill>
          <AppText variant="subheading">{team.name}</AppText>
          <AppText variant="secondary">
            {t('club.teams.athleteCount', { count: team.athleteCount })}
          </AppText>
        </Column>
        <ChevronRight size={20} color={colors.foregroundMuted} />
      </Row>
      <Row wrap>
        {team.coachNames.map((name, index) => (
          <Badge key={index} icon={ClipboardList} label={name} />
        ))}
        {team.coachNames.length === 0 && (
          <Badge tone="amber" icon={CircleAlert} label={t('club.teams.noCoach')} />
        )}
      </Row>
    </Card>
  );
});
