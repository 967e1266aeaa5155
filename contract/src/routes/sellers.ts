import * as v from 'valibot';
import { ReturnTo, requiredLine } from '../fields';
import { userRoute } from '../route';

export const PaymentAccount = v.object({ linked: v.boolean(), collectorId: v.nullable(v.string()) });
export type PaymentAccount = v.InferOutput<typeof PaymentAccount>;

/** The app's screen that Mercado Pago's answer reaches, as `?code=&state=` or `?error=`. */
export const LINK_RETURN_SCREEN = '/organizer/linked';

export const sellers = {
  account: userRoute('GET', '/organizer/payment-account', 'My Mercado Pago link').output(PaymentAccount),
  startLink: userRoute(
    'POST',
    '/organizer/payment-account/start',
    "The address of Mercado Pago's consent page",
  )
    .input(v.object({ returnTo: ReturnTo }))
    .output(v.object({ url: v.string() })),
  finishLink: userRoute('POST', '/organizer/payment-account/finish', 'Finish a link that this user started')
    .input(v.object({ code: requiredLine(300), state: requiredLine(300) }))
    .output(PaymentAccount),
};
