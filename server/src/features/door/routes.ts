import { userApi } from '../../platform/api';
import { checkIn } from './check-in';

export const doorRoutes = {
  scan: userApi.door.scan.handler(({ context: { ctx, userId }, input: { eventId, ...scan } }) =>
    checkIn(ctx, eventId, { ...scan, userId }),
  ),
};
