import { valibotResolver } from '@hookform/resolvers/valibot';
import { formatAmount, TicketTypeInput } from '@wine/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { api } from '@/platform/api/client';
import { useServiceConfig } from '@/platform/api/service-config';
import { TextField } from '@/ui/form';
import { goBack } from '@/ui/screen';
import { Editor, useEditing } from './editor';
import { EventPart, type EventPartProps } from './event-part';
import { MomentField } from './moment-field';
import { rememberEvent } from './remember';
import { Removal } from './removal';
import { TypedCount, TypedPesos, toMoment, typedMoment } from './typed-values';

function TicketTypeForm({ id, event, page }: EventPartProps): ReactNode {
  const { t } = useTranslation();
  const { utcOffset } = useServiceConfig();
  const type = event.ticketTypes.find((candidate) => candidate.id === id);
  const { name, priceCents, capacity } = TicketTypeInput.entries;
  const schema = v.object({
    name,
    priceCents: v.pipe(TypedPesos, priceCents),
    capacity: v.pipe(TypedCount, v.number('required'), capacity),
    salesStart: typedMoment(utcOffset),
    salesEnd: typedMoment(utcOffset),
  });
  const form = useForm({
    resolver: valibotResolver(schema),
    defaultValues: {
      name: type?.name ?? '',
      priceCents: type ? formatAmount(type.priceCents) : '',
      capacity: String(type?.capacity ?? ''),
      salesStart: toMoment(type?.salesStart ?? null),
      salesEnd: toMoment(type?.salesEnd ?? null),
    },
  });
  const part = { eventId: event.id, id };
  const leave = (): void => goBack(page);
  const editing = useEditing(form, async (input) => {
    rememberEvent(await api.events.saveTicketType({ ...part, ...input }));
    return leave;
  });
  return (
    <Editor
      form={form}
      editing={editing}
      title={t(type ? 'editor.ticketType' : 'organizer.newTicketType')}
      back={page}
    >
      <TextField name="name" label={t('editor.name')} placeholder="General" />
      <TextField
        name="priceCents"
        label={t('editor.price')}
        hint={t('editor.priceHint')}
        prefix="$"
        inputMode="decimal"
      />
      <TextField name="capacity" label={t('editor.capacity')} inputMode="numeric" />
      <MomentField
        name="salesStart"
        label={t('editor.salesStart')}
        optionalHint={t('editor.salesStartHint')}
      />
      <MomentField name="salesEnd" label={t('editor.salesEnd')} optionalHint={t('editor.salesEndHint')} />
      {type && (
        <Removal
          name={type.name}
          onDelete={() =>
            api.events
              .removeTicketType(part)
              .then(rememberEvent)
              .then(() => editing.finish(leave))
          }
        />
      )}
    </Editor>
  );
}

export function TicketTypeEditor(): ReactNode {
  return <EventPart param="typeId" Form={TicketTypeForm} />;
}
