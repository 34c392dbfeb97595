export { NewPostRoute as default } from '@/features/ideas/routines/NewPostRoute';
