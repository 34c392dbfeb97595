export { EditEventScreen as default } from '@/features/events/form/EditEventScreen';
