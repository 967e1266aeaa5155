export { LinkedScreen as default } from '@/features/organizer/payment-account';
