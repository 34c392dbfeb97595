export { IdeasScreen as default } from '@/features/ideas/catalog/IdeasScreen';
