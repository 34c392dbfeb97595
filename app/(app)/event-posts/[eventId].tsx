export { EventPostsScreen as default } from '@/features/events/result/EventPostsScreen';
