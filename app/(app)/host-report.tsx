export { HostReportScreen as default } from '@/features/events/hostReport/HostReportScreen';
