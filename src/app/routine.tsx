export { RoutineScreen as default } from '@/features/routines/RoutineScreen';
