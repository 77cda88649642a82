export { FramingGuideScreen as default } from '@/features/exercises/FramingGuideScreen';
