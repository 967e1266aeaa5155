export { importPlaces } from './features/places/import-places';
export { linkRedirectUri } from './features/sellers/mercado-pago';
export { type BaseConfig, type Config, readBaseConfig, readServeConfig } from './platform/config';
export { createLogMailer, type Mail, type Mailer } from './platform/mailer';
export { StartupError } from './platform/startup-error';
export { type Server, type ServerOptions, startServer, withDatabase } from './server';
