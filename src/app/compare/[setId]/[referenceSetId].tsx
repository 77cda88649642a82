export { SetPairScreen as default } from '@/features/report/compare/SetPairScreen';
