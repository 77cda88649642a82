export { ErrorLogScreen as default } from '@/features/settings/ErrorLogScreen';
