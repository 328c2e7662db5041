import { useNavigation } from '@react-navigation/native';

import { Card } from '@/shared/components';

import { DoneCheckIn } from './DoneCheckIn';
import { DueCheckIn } from './DueCheckIn';
import { PendingCheckIn } from './PendingCheckIn';
import { RecentDays } from './RecentDays';

/** Takes the fields of `getDayOverview`. */
export function CheckInCard({ localDate, checkIn, recentDays }) {
  const navigation = useNavigation();
  const openForm = () => navigation.navigate('CheckIn', { localDate });

  return (
    <Card tone={checkIn ? checkIn.status : 'accent'}>
      {!checkIn && <DueCheckIn onStart={openForm} />}
      {checkIn?.isPending && <PendingCheckIn checkIn={checkIn} onEdit={openForm} />}
      {checkIn?.status && <DoneCheckIn checkIn={checkIn} onEdit={openForm} />}
      {recentDays && <RecentDays days={recentDays} />}
    </Card>
  );
}
