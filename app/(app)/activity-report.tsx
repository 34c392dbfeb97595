export { ActivityReportScreen as default } from '@/features/activityReport/screens/ActivityReportScreen';
