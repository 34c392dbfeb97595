export { DeleteAccountScreen as default } from '@/features/accountDeletion/screens/DeleteAccountScreen';
