export { EventScreen as default } from '@/features/events/detail/EventScreen';
