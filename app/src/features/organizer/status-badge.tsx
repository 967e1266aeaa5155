import type { EventStatus, Venue } from '@wine/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/ui/notices';

export function StatusBadge({ status }: { status: EventStatus | Venue['status'] }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={status === 'published' ? 'success' : undefined} label={t(`organizer.${status}`)} />;
}
