export { CompareListScreen as default } from '@/features/report/compare/CompareListScreen';
