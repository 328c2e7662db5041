export { useJoinLink } from './hooks/useJoinLink';
export { CreateClubScreen } from './screens/CreateClubScreen';
export { JoinClubScreen } from './screens/JoinClubScreen';
export { JoinOrCreateScreen } from './screens/JoinOrCreateScreen';
export { MembershipStatusScreen } from './screens/MembershipStatusScreen';
