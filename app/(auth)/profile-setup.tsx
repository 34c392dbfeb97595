export { ProfileSetupScreen as default } from '@/features/profileForm/screens/ProfileSetupScreen';
