export { ExerciseScreen as default } from '@/features/exercises/page/ExerciseScreen';
