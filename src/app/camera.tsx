export { CameraScreen as default } from '@/features/recording/CameraScreen';
