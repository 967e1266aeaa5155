export { Screens as default } from '@/features/shell/screens';
