export { BlockedUsersScreen as default } from '@/features/safety/screens/BlockedUsersScreen';
