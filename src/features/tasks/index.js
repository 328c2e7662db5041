export function TaskListScreen() {
  return null;
}
export function TaskDetailScreen() {
  return null;
}
export function TodayTasks() {
  return null;
}
export function NudgeBanners() {
  return null;
}
export function TaskRow() {
  return null;
}
