export { ProfileSetupScreen as default } from '@/features/profile/form/ProfileSetupScreen';
