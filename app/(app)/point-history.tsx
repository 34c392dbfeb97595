export { PointHistoryScreen as default } from '@/features/progress/points/PointHistoryScreen';
