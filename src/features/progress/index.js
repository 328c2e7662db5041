export { WellnessTrends } from './components/WellnessTrends';
export { TrendsSkeleton } from './components/TrendsSkeleton';
export { useTrendDayCount } from './hooks/useTrendDayCount';
export { ProgressScreen } from './screens/ProgressScreen';
export { describeFlaggedItem } from './utils/flaggedItem';
export { isUsualScore } from './utils/usualRange';
