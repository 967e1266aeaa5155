import { useQuery } from '@tanstack/react-query';
import type { ServiceConfig } from '@wine/contract';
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
