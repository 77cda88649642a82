export { FramingGuideScreen as default } from '@/features/exercises/framing/FramingGuideScreen';
