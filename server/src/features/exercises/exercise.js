/** An exercise is the content that templates and task batches share. */
import { normalizeVideoUrl } from './videoUrl.js';

export const EXERCISE_COLUMNS = 'title, description, video_url, steps, sets, reps, duration_sec';

/** Returns the Exercise of a validated ExerciseInput, with defaults for the absent fields. */
export function parseExercise(input) {
  return {
    title: input.title,
    description: input.description ?? '',
    videoUrl: normalizeVideoUrl(input.videoUrl),
    steps: input.steps ?? [],
    sets: input.sets ?? null,
    reps: input.reps ?? null,
    durationSec: input.durationSec ?? null,
  };
}

/** Returns SQL parameter values in the order of `EXERCISE_COLUMNS`. */
export function toExerciseValues({ title, description, videoUrl, steps, sets, reps, durationSec }) {
  return [title, description, videoUrl, steps, sets, reps, durationSec];
}
