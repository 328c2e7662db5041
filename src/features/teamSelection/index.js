export { NoTeamScreen } from './screens/NoTeamScreen';
export { TeamPicker } from './components/TeamPicker';
export { useSelectedTeam } from './hooks/useSelectedTeam';
