import type { FastifyInstance } from 'fastify';
import type { Context } from './context';
import type { Sweep } from './sweeps';

/** What a feature runs besides its routes in the contract. */
export interface Feature {
  /** Before the server listens: workers, bundled data. */
  start?(ctx: Context): Promise<void>;
  /** Routes that are not JSON calls: uploads, webhooks, pages. */
  mount?(app: FastifyInstance, ctx: Context): Promise<void>;
  sweeps?: Sweep[];
}
