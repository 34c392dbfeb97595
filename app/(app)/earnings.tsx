export { EarningsScreen as default } from '@/features/payments/earnings/EarningsScreen';
