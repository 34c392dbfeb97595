export { RankUpScreen as default } from '@/features/celebrations/screens/RankUpScreen';
