export { EarningsScreen as default } from '@/features/earnings/screens/EarningsScreen';
