export { RoutinesScreen as default } from '@/features/ideas/routines/RoutinesScreen';
