import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deviceToday, formatDate } from '@/platform/dates';
import { pickerIsDialog, SystemPicker } from '@/platform/system-picker';
import { Button } from './button';
import { Chooser } from './input';
import { Sheet } from './sheet';

export interface PickerInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `2027-03-12` or `21:30`; empty until chosen. */
  value: string;
  /** Where the picker opens while there is no value. */
  suggestion?: string;
  isWrong?: boolean;
  onChange(value: string): void;
}

export function PickerInput({
  mode,
  label,
  value,
  suggestion,
  isWrong,
  onChange,
}: PickerInputProps): ReactNode {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<string | null>(null);
  const close = (): void => setDraft(null);
  const choose = (chosen: string): void => {
    close();
    onChange(chosen);
  };
  const isDate = mode === 'date';
  const picker = draft !== null && (
    <SystemPicker mode={mode} value={draft} onChange={pickerIsDialog ? choose : setDraft} onDismiss={close} />
  );
  return (
    <>
      <Chooser
        label={label}
        text={isDate && value ? formatDate(value) : value}
        icon={isDate ? 'calendar' : 'clock'}
        isWrong={isWrong}
        onPress={() => setDraft(value || suggestion || (isDate ? deviceToday() : '20:00'))}
      />
      {pickerIsDialog || draft === null ? (
        picker
      ) : (
        <Sheet title={label} onClose={close}>
          {picker}
          <Button label={t('common.done')} onPress={() => choose(draft)} />
        </Sheet>
      )}
    </>
  );
}
