export { PostDetailScreen as default } from '@/features/postDetail/screens/PostDetailScreen';
