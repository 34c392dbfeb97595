export { IdeaScreen as default } from '@/features/ideas/catalog/IdeaScreen';
