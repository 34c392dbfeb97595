export { EmailSignInScreen as default } from '@/features/auth/screens/EmailSignInScreen';
