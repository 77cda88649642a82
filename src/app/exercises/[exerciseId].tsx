export { ExerciseDetailScreen as default } from '@/features/exercises/ExerciseDetailScreen';
