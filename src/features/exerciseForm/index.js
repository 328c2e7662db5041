export { ExerciseDetailFields, ExerciseTitleField } from './components/ExerciseFields';
export { SubmitFooter } from './components/SubmitFooter';
export { toExercise, toExerciseValues } from './utils/exerciseValues';
