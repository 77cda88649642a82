export { ImportHistoryScreen as default } from '@/features/settings/imports/ImportHistoryScreen';
