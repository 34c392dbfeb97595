export { ConnectingScreen as default } from '@/features/auth/screens/ConnectingScreen';
