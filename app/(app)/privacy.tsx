export { PrivacyScreen as default } from '@/features/settings/privacy/PrivacyScreen';
