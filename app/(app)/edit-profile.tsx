export { EditProfileScreen as default } from '@/features/profileForm/screens/EditProfileScreen';
