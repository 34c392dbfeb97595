export { PayoutAccountScreen as default } from '@/features/earnings/screens/PayoutAccountScreen';
