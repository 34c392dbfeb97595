export { PayoutAccountScreen as default } from '@/features/payments/earnings/PayoutAccountScreen';
