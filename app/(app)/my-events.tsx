export { MyEventsScreen as default } from '@/features/events/list/MyEventsScreen';
