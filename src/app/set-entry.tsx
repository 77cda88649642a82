export { SetEntryScreen as default } from '@/features/session/setEntry/SetEntryScreen';
