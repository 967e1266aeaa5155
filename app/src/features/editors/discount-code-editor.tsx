import { valibotResolver } from '@hookform/resolvers/valibot';
import { DiscountCodeInput, DiscountKind, formatAmount } from '@wine/contract';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { api } from '@/platform/api/client';
import { useServiceConfig } from '@/platform/api/service-config';
import { ChoiceField, TextField } from '@/ui/form';
import { goBack } from '@/ui/screen';
import { Editor, useEditing } from './editor';
import { EventPart, type EventPartProps } from './event-part';
import { MomentField } from './moment-field';
import { rememberEvent } from './remember';
import { Removal } from './removal';
import { TypedCount, TypedPesos, toMoment, typedMoment } from './typed-values';

function DiscountCodeForm({ id, event, page }: EventPartProps): ReactNode {
  const { t } = useTranslation();
  const { utcOffset } = useServiceConfig();
  const saved = event.discountCodes.find((candidate) => candidate.id === id);
  const { code, value, maxUses } = DiscountCodeInput.entries;
  const common = { code, maxUses: v.pipe(TypedCount, maxUses), expiresAt: typedMoment(utcOffset) };
  const schema = v.variant('kind', [
    v.object({
      ...common,
      kind: v.literal('percent'),
      value: v.pipe(TypedCount, v.number('required'), value),
    }),
    v.object({ ...common, kind: v.literal('fixed'), value: v.pipe(TypedPesos, value) }),
  ]);
  const form = useForm({
    resolver: valibotResolver(schema),
    defaultValues: {
      code: saved?.code ?? '',
      kind: saved?.kind ?? 'percent',
      value: saved?.kind === 'fixed' ? formatAmount(saved.value) : String(saved?.value ?? ''),
      maxUses: String(saved?.maxUses ?? ''),
      expiresAt: toMoment(saved?.expiresAt ?? null),
    },
  });
  const isFixed = useWatch({ control: form.control, name: 'kind' }) === 'fixed';
  const part = { eventId: event.id, id };
  const leave = (): void => goBack(page);
  const editing = useEditing(form, async (input) => {
    rememberEvent(await api.events.saveDiscountCode({ ...part, ...input }));
    return leave;
  });
  return (
    <Editor
      form={form}
      editing={editing}
      title={t(saved ? 'editor.discountCode' : 'organizer.newCode')}
      back={page}
    >
      <TextField
        name="code"
        label={t('editor.code')}
        hint={t('editor.codeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ChoiceField
        name="kind"
        label={t('editor.type')}
        options={DiscountKind.options.map((kind) => ({ value: kind, label: t(`editor.${kind}`) }))}
      />
      <TextField
        name="value"
        label={t(isFixed ? 'editor.amountOff' : 'editor.percentOff')}
        prefix={isFixed ? '$' : '%'}
        inputMode={isFixed ? 'decimal' : 'numeric'}
      />
      <TextField name="maxUses" label={t('editor.maxUses')} hint={t('editor.optional')} inputMode="numeric" />
      <MomentField name="expiresAt" label={t('editor.expiresAt')} optionalHint={t('editor.optional')} />
      {saved && (
        <Removal
          name={saved.code}
          onDelete={() =>
            api.events
              .removeDiscountCode(part)
              .then(rememberEvent)
              .then(() => editing.finish(leave))
          }
        />
      )}
    </Editor>
  );
}

export function DiscountCodeEditor(): ReactNode {
  return <EventPart param="codeId" Form={DiscountCodeForm} />;
}
