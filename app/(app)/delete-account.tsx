export { DeleteAccountScreen as default } from '@/features/settings/accountDeletion/DeleteAccountScreen';
