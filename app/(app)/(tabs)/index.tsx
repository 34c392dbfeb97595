export { TimelineScreen as default } from '@/features/timeline/screens/TimelineScreen';
