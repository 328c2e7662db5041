import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { Card, Notice, StatRow } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { JoinCodeCard } from './JoinCodeCard';

/** `name` is a key of the club's `counts`. Nothing shows while that count is 0. */
function CountNotice({ counts, name, ...noticeProps }) {
  const { t } = useTranslation();
  const count = counts[name];
  return (
    count > 0 && (
      <Notice
        tone="amber"
        icon={CircleAlert}
        title={t(`club.counts.${name}.title`, { count })}
        message={t(`club.counts.${name}.hint`, { count })}
        {...noticeProps}
      />
    )
  );
}

/** The code and the counts. Requests come first, because the code's card fills a small screen. */
export function ClubOverview({ club }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { counts } = club;
  const { coaches, athletes } = counts;
  const stats = Object.entries({ members: coaches + athletes, coaches, athletes }).map(
    ([name, count]) => ({ value: count, label: t(`club.counts.${name}`, { count }) }),
  );

  return (
    <>
      <CountNotice
        counts={counts}
        name="pending"
        tone="accent"
        icon={UserPlus}
        onPress={() => navigation.navigate('Members', { group: 'pending' })}
      />
      <JoinCodeCard club={club} />
      <Card>
        <StatRow stats={stats} />
      </Card>
      <CountNotice
        counts={counts}
        name="athletesWithoutTeam"
        onPress={() =>
          counts.teams === 0
            ? navigation.navigate('Teams')
            : navigation.navigate('Members', { group: 'athletes' })
        }
      />
      <CountNotice
        counts={counts}
        name="teamsWithoutCoach"
        onPress={() => navigation.navigate('Teams')}
      />
    </>
  );
}
