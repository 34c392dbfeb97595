export { StampEarnedScreen as default } from '@/features/ideas/challenges/StampEarnedScreen';
