export { RankUpScreen as default } from '@/features/progress/celebrations/RankUpScreen';
