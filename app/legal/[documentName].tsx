export { LegalRoute as default } from '@/features/shell/screens/LegalRoute';
