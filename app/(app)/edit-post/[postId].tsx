export { EditPostScreen as default } from '@/features/composer/screens/EditPostScreen';
