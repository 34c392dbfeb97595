export { ModerationScreen as default } from '@/features/moderation/screens/ModerationScreen';
