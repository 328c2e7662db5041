export { AthleteDetailScreen } from './screens/AthleteDetailScreen';
export { SquadScreen } from './screens/SquadScreen';
