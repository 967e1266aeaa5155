import type { PaymentAccount } from '@wine/contract';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db';
import type { Row } from '../../platform/tables';
import type { Tokens } from './mercado-pago';

export type SellerAccount = Row<'sellerAccounts'>;

export function findActiveSeller(db: Db, userId: string): Promise<SellerAccount | undefined> {
  return db
    .selectFrom('sellerAccounts')
    .selectAll()
    .where('userId', '=', userId)
    .where('active', '=', true)
    .executeTakeFirst();
}

export async function readPaymentAccount(db: Db, userId: string): Promise<PaymentAccount> {
  const seller = await findActiveSeller(db, userId);
  return { linked: seller !== undefined, collectorId: seller?.collectorId ?? null };
}

export async function accessTokenOf(
  ctx: Context,
  seller: Pick<SellerAccount, 'sealedTokens'>,
): Promise<string> {
  const tokens: Tokens = JSON.parse(await ctx.secrets.open(seller.sealedTokens));
  return tokens.access_token;
}

/** Pauses paid sales until the organizer links again, unless they just have. */
export async function dropRevokedLink(db: Db, { id, sealedTokens }: SellerAccount): Promise<void> {
  await db
    .updateTable('sellerAccounts')
    .set({ active: false })
    .where('id', '=', id)
    .where('sealedTokens', '=', sealedTokens)
    .execute();
}
