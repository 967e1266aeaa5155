import * as v from 'valibot';
import { openRoute } from '../route';

export const ServiceConfig = v.object({
  simulatedPayments: v.boolean(),
  /** The installation's offset today, `-03:00`. Dates are edited in it wherever the phone is. */
  utcOffset: v.string(),
  minimumChargeCents: v.number(),
  feePercent: v.number(),
  /** Null draws the web map as a plain ground. */
  mapStyleUrl: v.nullable(v.string()),
});
export type ServiceConfig = v.InferOutput<typeof ServiceConfig>;

/** `exploreMap` off leaves Explore as a list, as when the map's provider is down. */
export const Flags = v.object({ exploreMap: v.boolean() });
export type Flags = v.InferOutput<typeof Flags>;
export const defaultFlags: Flags = { exploreMap: true };

export const service = {
  flags: openRoute('GET', '/flags', 'Which features are switched on').output(Flags),
  health: openRoute('GET', '/health', 'Whether the server reaches its database').output(
    v.object({ status: v.literal('ok') }),
  ),
  config: openRoute('GET', '/config', 'The settings that the app needs').output(ServiceConfig),
};
