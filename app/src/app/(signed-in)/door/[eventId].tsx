export { ScannerScreen as default } from '@/features/door/scanner-screen';
