export { createMercadoPago, type MercadoPagoSimulator } from './mercado-pago/simulator';
