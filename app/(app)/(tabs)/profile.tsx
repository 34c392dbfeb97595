export { OwnProfileScreen as default } from '@/features/profile/screens/OwnProfileScreen';
