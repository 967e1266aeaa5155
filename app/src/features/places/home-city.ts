import type { City } from '@wine/contract';
import { account } from '@/platform/account';

const BUENOS_AIRES: City = { name: 'Buenos Aires', province: '', lat: -34.603, lng: -58.418 };

/** The profile's city; a visitor starts in the capital. */
export function homeCity(): City {
  return account.get()?.user.city ?? BUENOS_AIRES;
}
