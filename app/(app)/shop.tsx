export { PointShopScreen as default } from '@/features/shop/screens/PointShopScreen';
