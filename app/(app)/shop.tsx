export { PointShopScreen as default } from '@/features/payments/shop/PointShopScreen';
