export { PrefectureScreen as default } from '@/features/areas/screens/PrefectureScreen';
