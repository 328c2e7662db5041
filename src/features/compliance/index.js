export { ComplianceScreen } from './screens/ComplianceScreen';
export { TaskBatchScreen } from './screens/TaskBatchScreen';
