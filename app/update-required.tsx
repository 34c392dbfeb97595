export { UpdateRequiredScreen as default } from '@/features/shell/screens/UpdateRequiredScreen';
