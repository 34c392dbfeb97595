export { EditProfileScreen as default } from '@/features/profile/form/EditProfileScreen';
