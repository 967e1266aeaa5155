export { OrderScreen as default } from '@/features/buying/order-screen';
