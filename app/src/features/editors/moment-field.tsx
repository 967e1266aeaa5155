import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/ui/button';
import { useField } from '@/ui/form';
import { Field } from '@/ui/input';
import { Column, Row } from '@/ui/layout';
import { PickerInput } from '@/ui/picker-input';
import { type Moment, toMoment } from './typed-values';

interface Props {
  name: string;
  label: string;
  /** An optional moment has a hint that says so, and can be cleared. */
  optionalHint?: string;
  suggestedDay?: string;
}

export function MomentField({ name, label, optionalHint, suggestedDay }: Props): ReactNode {
  const { t } = useTranslation();
  const { value, onChange, error } = useField<Moment>(name);
  const isWrong = Boolean(error);
  return (
    <Field label={label} hint={optionalHint} error={error}>
      <Row gap={8}>
        <Column style={{ flex: 4 }}>
          <PickerInput
            mode="date"
            label={t('editor.dayOf', { label })}
            value={value.day}
            suggestion={suggestedDay}
            isWrong={isWrong}
            onChange={(day) => onChange({ ...value, day })}
          />
        </Column>
        <Column style={{ flex: 3 }}>
          <PickerInput
            mode="time"
            label={t('editor.timeOf', { label })}
            value={value.time}
            isWrong={isWrong}
            onChange={(time) => onChange({ ...value, time })}
          />
        </Column>
        {optionalHint && value.day + value.time !== '' && (
          <IconButton
            icon="x"
            label={t('editor.clear', { label })}
            onPress={() => onChange(toMoment(null))}
          />
        )}
      </Row>
    </Field>
  );
}
