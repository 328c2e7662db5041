export { AssignTaskScreen } from './screens/AssignTaskScreen';
export { EditTaskScreen } from './screens/EditTaskScreen';
