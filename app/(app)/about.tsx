export { AboutScreen as default } from '@/features/about/screens/AboutScreen';
