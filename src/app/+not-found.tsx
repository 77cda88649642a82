export { NotFoundScreen as default } from '@/ui/feedback/NotFoundScreen';
