export { NudgeBanners } from './components/NudgeBanners';
export { TaskRow } from './components/TaskRow';
export { TodayTasks } from './components/TodayTasks';
export { TaskDetailScreen } from './screens/TaskDetailScreen';
export { TaskListScreen } from './screens/TaskListScreen';
