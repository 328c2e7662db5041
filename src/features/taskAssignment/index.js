export function AssignTaskScreen() {
  return null;
}
export function EditTaskScreen() {
  return null;
}
