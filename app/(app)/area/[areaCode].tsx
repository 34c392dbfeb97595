export { AreaScreen as default } from '@/features/areas/screens/AreaScreen';
