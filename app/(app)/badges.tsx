export { BadgesScreen as default } from '@/features/badges/screens/BadgesScreen';
