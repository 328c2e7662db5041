export { HealthSyncProvider } from './components/HealthSyncProvider';
export { HealthSyncSetting } from './components/HealthSyncSetting';
export { LatestMetricTiles } from './components/LatestMetricTiles';
export { MetricCharts } from './components/MetricCharts';
export { useHealthSync } from './hooks/useHealthSync';
export { AddMetricScreen } from './screens/AddMetricScreen';
export { MetricHistoryScreen } from './screens/MetricHistoryScreen';
export { MetricsScreen } from './screens/MetricsScreen';
