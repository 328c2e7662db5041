import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Avatar,
  Column,
  ListGroupItem,
  Row,
  SegmentBar,
  Touchable,
} from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors, spacing } from '@/shared/theme';
import { joinDetails } from '@/shared/utils/text';

const MIN_GREEN_RATE = 80;
const MIN_AMBER_RATE = 50;

function getRateColor(completionRate) {
  if (completionRate >= MIN_GREEN_RATE) {
    return colors.statusGreen;
  }
  return completionRate >= MIN_AMBER_RATE ? colors.statusAmber : colors.statusRed;
}

function describeRate({ done, late, overdue, open, total }, t) {
  if (total === 0) {
    return t('compliance.rates.nothingDue');
  }
  return joinDetails(
    t('compliance.rates.doneOfTotal', { done, total }),
    late > 0 && t('compliance.rates.lateCount', { count: late }),
    overdue > 0 && t('compliance.overdueCount', { count: overdue }),
    open > 0 && t('compliance.openCount', { count: open }),
  );
}

/** `athlete` is an AthleteCompliance. */
export const AthleteRateRow = memo(function AthleteRateRow({ athlete, isFirst, isLast }) {
  const { t, formatPercent } = useTranslation();
  const navigation = useNavigation();
  const { athleteId, displayName, completionRate, done, total } = athlete;

  return (
    <ListGroupItem isFirst={isFirst} isLast={isLast}>
      <Touchable
        onPress={() => navigation.navigate('AthleteDetail', { athleteId, displayName })}
        style={styles.row}
      >
        <Avatar name={displayName} />
        <Column fill gap="xs">
          <Row>
            <AppText variant="rowTitle" numberOfLines={2} style={styles.name}>
              {displayName}
            </AppText>
            <AppText variant="numberSmall">{formatPercent(completionRate)}</AppText>
          </Row>
          <SegmentBar
            total={total}
            segments={[{ value: done, color: getRateColor(completionRate) }]}
          />
          <AppText variant="caption">{describeRate(athlete, t)}</AppText>
        </Column>
      </Touchable>
    </ListGroupItem>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  name: { flex: 1 },
});
