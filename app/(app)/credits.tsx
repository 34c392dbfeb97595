export { CreditsScreen as default } from '@/features/about/screens/CreditsScreen';
