export { ProfilePreviewScreen as default } from '@/features/profile/screens/ProfilePreviewScreen';
