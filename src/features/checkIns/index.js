export { BaselineBadge } from './components/BaselineBadge';
export { StreakBadge } from './components/StreakBadge';
export { CheckInScreen } from './screens/CheckInScreen';
export { compareWithBaseline } from './utils/baseline';
export { CHECK_IN_ITEMS, getAnswerTone, RATINGS } from './utils/checkInItems';
export { findCheckIn } from './utils/findCheckIn';
