export { DeviceRejectedScreen as default } from '@/features/auth/screens/DeviceRejectedScreen';
