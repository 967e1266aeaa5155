import { useMutation } from '@tanstack/react-query';
import { type Discount, discountCodeKey } from '@wine/contract';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useIsSignedIn } from '@/platform/account';
import { api } from '@/platform/api/client';
import { Button, IconButton } from '@/ui/button';
import { useErrorMessage } from '@/ui/failure';
import { Input } from '@/ui/input';
import { ListRow } from '@/ui/list-row';
import { askToSignIn } from '../accounts/entry-state';
import { discountLabel } from '../listings/words';
import { changeCart, useCart } from './cart';

export interface CodeCheck {
  /** A code has been typed and not yet applied. */
  isWaiting: boolean;
  isBusy: boolean;
  error: unknown;
  apply(): void;
  reset(): void;
}

export function useCodeCheck(eventId: string): CodeCheck {
  const { typedCode, discount } = useCart(eventId);
  const isSignedIn = useIsSignedIn();
  const check = useMutation({
    mutationFn: () => api.orders.checkCode({ eventId, code: typedCode }),
    onMutate: () => changeCart(eventId, { discount: null }),
    onSuccess: (found: Discount) => changeCart(eventId, { discount: found }),
  });
  const hasCode = discountCodeKey(typedCode) !== '';
  return {
    isWaiting: hasCode && !discount,
    isBusy: check.isPending,
    error: check.error,
    reset: check.reset,
    apply() {
      if (!isSignedIn) askToSignIn(`/events/${eventId}/tickets`);
      else if (hasCode) check.mutate();
    },
  };
}

export function DiscountField({ eventId, check }: { eventId: string; check: CodeCheck }): ReactNode {
  const wordError = useErrorMessage();
  const { typedCode, discount } = useCart(eventId);
  if (discount) {
    const remove = (
      <IconButton
        icon="x"
        label={t('buying.removeCode')}
        onPress={() => changeCart(eventId, { typedCode: '', discount: null })}
      />
    );
    return <ListRow icon="tag" title={discount.code} detail={discountLabel(discount)} trailing={remove} />;
  }
  return (
    <Input
      label={t('buying.code')}
      value={typedCode}
      error={check.error ? wordError(check.error) : undefined}
      maxLength={40}
      autoCapitalize="characters"
      autoCorrect={false}
      onChangeText={(typed) => {
        check.reset();
        changeCart(eventId, { typedCode: typed });
      }}
      onSubmitEditing={check.apply}
      action={
        <Button
          look="secondary"
          label={t('buying.apply')}
          busy={check.isBusy}
          disabled={!check.isWaiting}
          onPress={check.apply}
        />
      }
    />
  );
}
