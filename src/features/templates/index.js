export { ExercisePreview } from './components/ExercisePreview';
export { ExerciseRow } from './components/ExerciseRow';
export { useStarterTemplates } from './hooks/useStarterTemplates';
export { LibraryScreen } from './screens/LibraryScreen';
export { TemplateEditorScreen } from './screens/TemplateEditorScreen';
export { searchTemplates } from './utils/templateLists';
