export function ComplianceScreen() {
  return null;
}
export function TaskBatchScreen() {
  return null;
}
