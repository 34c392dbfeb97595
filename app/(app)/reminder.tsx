export { ReminderScreen as default } from '@/features/ideas/reminder/ReminderScreen';
