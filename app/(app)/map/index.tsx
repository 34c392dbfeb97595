export { MapScreen as default } from '@/features/areas/screens/MapScreen';
