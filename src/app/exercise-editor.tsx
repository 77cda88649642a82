export { ExerciseEditorScreen as default } from '@/features/exercises/editor/ExerciseEditorScreen';
