export { UserActivitiesScreen as default } from '@/features/profile/screens/UserActivitiesScreen';
