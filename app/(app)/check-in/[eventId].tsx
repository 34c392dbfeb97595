export { HostCheckInScreen as default } from '@/features/events/checkIn/HostCheckInScreen';
