export { ActivityReportScreen as default } from '@/features/history/report/ActivityReportScreen';
