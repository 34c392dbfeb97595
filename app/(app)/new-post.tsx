export { NewPostScreen as default } from '@/features/composer/newPost/NewPostScreen';
