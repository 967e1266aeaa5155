export { SignedInScreens as default } from '@/features/shell/screens';
