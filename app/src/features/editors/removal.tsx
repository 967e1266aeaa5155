import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { ErrorBanner } from '@/ui/failure';
import { Column, Row } from '@/ui/layout';

interface Props {
  name: string;
  onDelete(): Promise<unknown>;
  onUnpublish?: false | (() => Promise<unknown>);
}

/** The destructive actions at the foot of a screen. Each asks first. */
export function Removal({ name, onDelete, onUnpublish }: Props): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (action: () => Promise<unknown>) => action(),
  });
  const deleting = {
    title: t('organizer.deleteAsk', { name: name || t('organizer.untitled') }),
    text: t('organizer.deleteHelp'),
    action: t('common.delete'),
  };
  const unpublishing = {
    title: t('organizer.unpublishAsk'),
    text: t('organizer.unpublishHelp'),
    action: t('organizer.unpublish'),
  };
  return (
    <Column gap={12} style={{ marginTop: 8 }}>
      <ErrorBanner error={error} />
      <Row wrap gap={8}>
        {onUnpublish && (
          <Button
            small
            look="secondary"
            icon="eye-off"
            label={unpublishing.action}
            disabled={isPending}
            onPress={async () => (await confirm(unpublishing)) && mutate(onUnpublish)}
          />
        )}
        <Button
          small
          look="danger"
          icon="trash"
          label={deleting.action}
          disabled={isPending}
          onPress={async () => (await confirm(deleting)) && mutate(onDelete)}
        />
      </Row>
    </Column>
  );
}
