import type { ContractRouterClient } from '@orpc/contract';
import { accounts } from './routes/accounts';
import { discovery } from './routes/discovery';
import { door } from './routes/door';
import { events } from './routes/events';
import { agenda, favourites, notifications } from './routes/following';
import { orders, payments } from './routes/orders';
import { places } from './routes/places';
import { sales } from './routes/sales';
import { sellers } from './routes/sellers';
import { service } from './routes/service';
import { tickets } from './routes/tickets';
import { venues } from './routes/venues';

export const contract = {
  service,
  accounts,
  places,
  sellers,
  venues,
  events,
  discovery,
  tickets,
  orders,
  payments,
  door,
  sales,
  agenda,
  favourites,
  notifications,
};

export type ApiClient = ContractRouterClient<typeof contract>;
