export { NewPostScreen as default } from '@/features/composer/screens/NewPostScreen';
