export function MetricsScreen() {
  return null;
}
export function MetricHistoryScreen() {
  return null;
}
export function AddMetricScreen() {
  return null;
}
export function LatestMetricTiles() {
  return null;
}
export function MetricCharts() {
  return null;
}
export function HealthSyncSetting() {
  return null;
}
export function useHealthSync() {}
export function HealthSyncProvider({ children }) {
  return children;
}
