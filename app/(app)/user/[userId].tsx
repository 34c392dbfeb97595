export { UserProfileScreen as default } from '@/features/profile/screens/UserProfileScreen';
