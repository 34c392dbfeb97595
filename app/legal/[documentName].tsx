export { LegalDocumentScreen as default } from '@/features/about/screens/LegalDocumentScreen';
