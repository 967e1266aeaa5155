import { defaultFlags } from '@wine/contract';
import { openApi } from '../../platform/api';

/** A row in `flags` overrides that flag's default. */
export const flagsRoute = openApi.service.flags.handler(async ({ context: { ctx } }) => {
  const rows = await ctx.db.selectFrom('flags').selectAll().execute();
  return { ...defaultFlags, ...Object.fromEntries(rows.map(({ name, enabled }) => [name, enabled])) };
});
