export { RequestResetScreen as default } from '@/features/accounts/request-reset-screen';
