import { type HTTPMethod, type HTTPPath, oc } from '@orpc/contract';

export interface RouteMeta {
  /** `anyone` needs no token, `optional` reads one if given, `user` needs one. Ownership is each handler's to check. */
  access?: 'anyone' | 'optional' | 'user';
}

const routeFor = (access: RouteMeta['access']) => (method: HTTPMethod, path: HTTPPath, summary: string) =>
  oc.$meta<RouteMeta>({ access }).route({ method, path, summary });

export const openRoute = routeFor('anyone');
export const visitorRoute = routeFor('optional');
export const userRoute = routeFor('user');
