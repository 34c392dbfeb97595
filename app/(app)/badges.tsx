export { BadgesRoute as default } from '@/features/ideas/challenges/BadgesRoute';
