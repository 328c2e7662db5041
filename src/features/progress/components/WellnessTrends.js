import { useState } from 'react';

import { CHECK_IN_ITEMS } from '@/features/checkIns';
import { PeriodPicker, selectPeriod } from '@/shared/charts';
import { Row } from '@/shared/components';

import { ItemSheet } from './ItemSheet';
import { ItemTile } from './ItemTile';
import { ScoreCard } from './ScoreCard';
import { StreakCard } from './StreakCard';

/** The score, streak and six items of `trends` over the last `dayCount` days. */
export function WellnessTrends({ trends, dayCount, onDayCountChange }) {
  const [openItem, setOpenItem] = useState(null);
  const period = selectPeriod(trends.checkIns, trends.localDate, dayCount);

  return (
    <>
      <PeriodPicker dayCount={dayCount} onChange={onDayCountChange} />
      <ScoreCard period={period} baseline={trends.baseline} />
      <StreakCard streak={trends.streak} period={period} />
      <Row wrap gap="md">
        {CHECK_IN_ITEMS.map((item) => (
          <ItemTile
            key={item}
            item={item}
            checkIns={period.items}
            onPress={() => setOpenItem(item)}
          />
        ))}
      </Row>
      {openItem && (
        <ItemSheet
          item={openItem}
          period={period}
          onDayCountChange={onDayCountChange}
          onClose={() => setOpenItem(null)}
        />
      )}
    </>
  );
}
