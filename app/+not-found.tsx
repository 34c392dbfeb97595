export { NotFoundScreen as default } from '@/features/shell/screens/NotFoundScreen';
