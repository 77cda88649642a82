export { ExercisePickerScreen as default } from '@/features/exercises/ExercisePickerScreen';
