export { EditRoutineScreen as default } from '@/features/ideas/routines/EditRoutineScreen';
