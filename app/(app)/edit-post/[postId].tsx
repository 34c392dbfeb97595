export { EditPostScreen as default } from '@/features/composer/editPost/EditPostScreen';
