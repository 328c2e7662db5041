import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors, spacing } from '@/shared/theme';

import { DateAxis, ValueAxis } from './Axes';
import { countDaysBetween, createScale, getExtent, getRoundTicks, projectPoints } from './geometry';
import { Plot } from './Plot';
import { Tooltip } from './Tooltip';
import { useLayoutWidth } from './useLayoutWidth';
import { usePointSelection } from './usePointSelection';

const PLOT_HEIGHT = 144;
/** Keeps the dots at the edges whole. */
const PLOT_INSET = 7;

function EmptyPlotMessage() {
  const { t } = useTranslation();
  return (
    <View style={[StyleSheet.absoluteFill, styles.empty]}>
      <AppText variant="secondary" align="center" style={styles.emptyText}>
        {t('progress.chart.empty')}
      </AppText>
    </View>
  );
}

/**
 * One value per calendar date from `startDate` to `endDate`; a missing date breaks the line.
 * `points` are `{ localDate, value, color? }`, oldest first. `ticks` default to round numbers that
 * enclose the values, and `domain` to the extent of `ticks`. `domain` and the shaded `band` are
 * `[min, max]`. Screen readers get `summary` instead of the drawing.
 */
export function LineChart({
  points,
  startDate,
  endDate,
  ticks = getRoundTicks(points.map(({ value }) => value)),
  domain = getExtent(ticks),
  band,
  color,
  formatValue,
  summary,
}) {
  const [width, onLayout] = useLayoutWidth();
  const lastDayIndex = countDaysBetween(startDate, endDate);
  const scaleX = createScale([0, lastDayIndex], [PLOT_INSET, width - PLOT_INSET]);
  const scaleY = createScale(domain, [PLOT_HEIGHT - PLOT_INSET, PLOT_INSET]);
  const projectedPoints = projectPoints(points, { startDate, scaleX, scaleY });
  const { gesture, selectedPoint } = usePointSelection(projectedPoints);

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <ValueAxis ticks={ticks} scaleY={scaleY} formatValue={formatValue} />
      <View style={styles.body}>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View collapsable={false} onLayout={onLayout} style={styles.plot}>
            <Plot
              width={width}
              height={PLOT_HEIGHT}
              points={projectedPoints}
              selectedPoint={selectedPoint}
              gridYs={ticks.map(scaleY)}
              bandYs={band && getExtent(band.map(scaleY))}
              color={color}
            />
            {points.length === 0 && <EmptyPlotMessage />}
            {selectedPoint && (
              <Tooltip
                point={selectedPoint}
                plotWidth={width}
                plotHeight={PLOT_HEIGHT}
                formatValue={formatValue}
              />
            )}
          </View>
        </GestureDetector>
        <DateAxis startDate={startDate} endDate={endDate} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 6 },
  body: { flex: 1, gap: 2 },
  plot: { height: PLOT_HEIGHT },
  empty: { alignItems: 'center', justifyContent: 'center' },
  emptyText: { paddingHorizontal: spacing.sm, backgroundColor: colors.backgroundCard },
});
