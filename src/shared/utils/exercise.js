import Dumbbell from 'lucide-react-native/icons/dumbbell';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';

/** `exercise` is the content of a template, a task batch or an assignment. */
export function getExerciseIcon({ videoUrl, sets, reps, durationSec }) {
  if (videoUrl) {
    return Play;
  }
  if (sets || reps) {
    return Dumbbell;
  }
  return durationSec ? Timer : ListChecks;
}
