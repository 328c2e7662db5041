import { parseCount, parseDuration } from './dose';

/** Returns the form values that edit `exercise`, or blank ones when it is undefined. */
export function toExerciseValues(exercise, formatDuration) {
  return {
    title: exercise?.title ?? '',
    description: exercise?.description ?? '',
    videoUrl: exercise?.videoUrl ?? '',
    // useFieldArray cannot hold plain strings.
    stepFields: (exercise?.steps ?? []).map((text) => ({ text })),
    sets: String(exercise?.sets ?? ''),
    reps: String(exercise?.reps ?? ''),
    duration: formatDuration(exercise?.durationSec ?? 0),
  };
}

/** Returns the API's Exercise for validated form `values`. Blank steps are left out. */
export function toExercise(values) {
  return {
    title: values.title.trim(),
    description: values.description.trim(),
    videoUrl: values.videoUrl.trim() || null,
    steps: values.stepFields.map(({ text }) => text.trim()).filter(Boolean),
    sets: parseCount(values.sets),
    reps: parseCount(values.reps),
    durationSec: parseDuration(values.duration),
  };
}
