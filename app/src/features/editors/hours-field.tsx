import { limits, type Shift } from '@wine/contract';
import type { ReactNode } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MONDAY_FIRST, weekdayName } from '@/platform/dates';
import { IconButton } from '@/ui/button';
import { useField } from '@/ui/form';
import { FieldError } from '@/ui/input';
import { Column, Divider, Row, Section } from '@/ui/layout';
import { PickerInput } from '@/ui/picker-input';
import { Text } from '@/ui/text';

function ShiftRow({ index, day, onRemove }: { index: number; day: string; onRemove(): void }): ReactNode {
  const { t } = useTranslation();
  const open = useField<string>(`hours.${index}.open`);
  const close = useField<string>(`hours.${index}.close`);
  return (
    <Column gap={4}>
      <Row gap={8}>
        <Column grow>
          <PickerInput
            mode="time"
            label={t('editor.opens', { day })}
            value={open.value}
            isWrong={Boolean(open.error)}
            onChange={open.onChange}
          />
        </Column>
        <Text color="muted">–</Text>
        <Column grow>
          <PickerInput
            mode="time"
            label={t('editor.closes', { day })}
            value={close.value}
            isWrong={Boolean(close.error)}
            onChange={close.onChange}
          />
        </Column>
        <IconButton icon="x" label={t('editor.removeShift', { day })} onPress={onRemove} />
      </Row>
      {close.value !== '' && close.value <= open.value && (
        <Text kind="small" color="muted">
          {t('editor.nextDay')}
        </Text>
      )}
      <FieldError error={open.error ?? close.error} />
    </Column>
  );
}

export function HoursField(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<{ hours: Shift[] }>();
  const { fields, append, remove } = useFieldArray({ control, name: 'hours' });
  const shifts = useWatch({ control, name: 'hours' });

  /** A day's first hours copy the last day that was filled in, since most days are alike. */
  const add = (day: number): void => {
    const isClosed = !shifts.some((shift) => shift.day === day);
    const model = isClosed ? shifts.filter((shift) => shift.day === shifts.at(-1)?.day) : [];
    const added =
      model.length > 0
        ? model
        : [isClosed ? { open: '11:00', close: '20:00' } : { open: '20:00', close: '00:00' }];
    append(
      added.slice(0, limits.shiftsPerVenue - shifts.length).map(({ open, close }) => ({ day, open, close })),
      { shouldFocus: false },
    );
  };

  return (
    <Section title={t('editor.hours')} hint={t('editor.hoursHint')} gap={4}>
      {MONDAY_FIRST.map((day) => {
        const name = weekdayName(day);
        const rows = fields.flatMap((field, index) =>
          field.day === day ? (
            <ShiftRow key={field.id} index={index} day={name} onRemove={() => remove(index)} />
          ) : (
            []
          ),
        );
        return (
          <Column key={day} gap={4}>
            <Row>
              <Text kind="strong" style={{ flex: 1 }}>
                {name}
              </Text>
              {rows.length === 0 && (
                <Text kind="small" color="muted">
                  {t('editor.closed')}
                </Text>
              )}
              <IconButton
                icon="plus"
                label={t('editor.addShift', { day: name })}
                disabled={fields.length >= limits.shiftsPerVenue}
                onPress={() => add(day)}
              />
            </Row>
            {rows.length > 0 && (
              <Column gap={8} style={{ marginBottom: 10 }}>
                {rows}
              </Column>
            )}
            <Divider />
          </Column>
        );
      })}
    </Section>
  );
}
