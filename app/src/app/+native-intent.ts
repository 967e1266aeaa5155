import { providerPage } from '@/platform/provider-page';

/** Android hands a return address to the router as well as to the in-app browser, which would open its screen twice. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return providerPage.isOpen ? null : path;
}
