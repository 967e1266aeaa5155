import { useQuery } from '@tanstack/react-query';
import { defaultFlags, type Flags, type ServiceConfig } from '@wine/contract';
import { queries } from './client';

const bundled: ServiceConfig = {
  simulatedPayments: false,
  utcOffset: '-03:00',
  minimumChargeCents: 200,
  feePercent: 5,
  mapStyleUrl: null,
};

export function useServiceConfig(): ServiceConfig {
  return useQuery(queries.service.config.queryOptions({ staleTime: 60_000 })).data ?? bundled;
}

/** The server's, or those last cached, or else the bundled ones. */
export function useFlags(): Flags {
  return { ...defaultFlags, ...useQuery(queries.service.flags.queryOptions({ staleTime: 60_000 })).data };
}
