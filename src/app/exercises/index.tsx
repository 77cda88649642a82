export { LibraryScreen as default } from '@/features/exercises/library/LibraryScreen';
