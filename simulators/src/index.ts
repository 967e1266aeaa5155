export { createExpoPush, type ExpoPushSimulator } from './expo-push/simulator';
export { createMercadoPago, type MercadoPagoSimulator } from './mercado-pago/simulator';
