import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens the assign form with the content and the recipients of `batch`. */
export function useSendAgain(batch) {
  const navigation = useNavigation();
  return () => {
    const { teamId, title, description, videoUrl, steps, sets, reps, durationSec } = batch;
    navigation.navigate('AssignTask', {
      teamId,
      exercise: { title, description, videoUrl, steps, sets, reps, durationSec },
      athleteIds: batch.isWholeTeam ? undefined : batch.assignments.map((item) => item.athleteId),
    });
  };
}
