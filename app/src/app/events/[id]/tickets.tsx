export { SelectionScreen as default } from '@/features/buying/selection-screen';
