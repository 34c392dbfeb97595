export { PointHistoryScreen as default } from '@/features/points/screens/PointHistoryScreen';
