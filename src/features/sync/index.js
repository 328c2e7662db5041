export { PendingSyncBadge } from './components/PendingSyncBadge';
export { SyncNotice } from './components/SyncNotice';
export { NotSentScreen } from './screens/NotSentScreen';
