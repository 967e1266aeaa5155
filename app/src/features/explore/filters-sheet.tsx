import { eventTypes, venueTypes } from '@wine/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button, IconButton } from '@/ui/button';
import { Chip } from '@/ui/chips';
import { Field, FieldError, Input } from '@/ui/input';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { PickerInput } from '@/ui/picker-input';
import { Sheet } from '@/ui/sheet';
import { PlaceSuggestions } from '../places/place-suggestions';
import type { Filters } from './search-state';

interface TogglesProps<Value> {
  label: string;
  all: readonly Value[];
  chosen?: Value[];
  wordOf(value: Value): string;
  onChange(chosen: Value[]): void;
}

function Toggles<Value extends string>({
  label,
  all,
  chosen = [],
  wordOf,
  onChange,
}: TogglesProps<Value>): ReactNode {
  const toggle = (toggled: Value): void =>
    onChange(all.filter((value) => chosen.includes(value) !== (value === toggled)));
  return (
    <Field label={label}>
      <Row wrap gap={8} role="group" aria-label={label}>
        {all.map((value) => (
          <Chip
            key={value}
            label={wordOf(value)}
            isChosen={chosen.includes(value)}
            onPress={() => toggle(value)}
          />
        ))}
      </Row>
    </Field>
  );
}

export function FiltersSheet({
  initial,
  onApply,
  onClose,
}: {
  initial: Filters;
  onApply(filters: Filters): void;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(initial);
  const [areaText, setAreaText] = useState('');
  const change = (changes: Filters): void => setFilters({ ...filters, ...changes });
  const { area, from, to } = filters;
  const isBackwards = Boolean(from && to && to < from);
  return (
    <Sheet title={t('explore.filters')} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ gap: 16, padding: 2 }}>
        {area ? (
          <ListRow
            icon="map-pin"
            title={area.label}
            trailing={
              <IconButton
                icon="x"
                label={t('editor.clear', { label: t('explore.area') })}
                onPress={() => change({ area: undefined })}
              />
            }
          />
        ) : (
          <Column gap={8}>
            <Input
              label={t('explore.area')}
              placeholder="Palermo, Cafayate…"
              value={areaText}
              maxLength={100}
              autoCorrect={false}
              onChangeText={setAreaText}
            />
            <PlaceSuggestions text={areaText} only="areas" onChoose={(chosen) => change({ area: chosen })} />
          </Column>
        )}
        <Toggles
          label={t('explore.eventTypes')}
          all={eventTypes}
          chosen={filters.eventTypes}
          wordOf={(type) => t(`events.${type}`)}
          onChange={(chosen) => change({ eventTypes: chosen })}
        />
        <Toggles
          label={t('explore.venueTypes')}
          all={venueTypes}
          chosen={filters.venueTypes}
          wordOf={(type) => t(`editor.${type}`)}
          onChange={(chosen) => change({ venueTypes: chosen })}
        />
        <Row top gap={8}>
          {(['from', 'to'] as const).map((end) => (
            <Column key={end} grow>
              <Field label={t(`explore.${end}`)}>
                <PickerInput
                  mode="date"
                  label={t(`explore.${end}`)}
                  value={filters[end] ?? ''}
                  suggestion={from}
                  isWrong={isBackwards}
                  onChange={(day) => change({ [end]: day || undefined })}
                />
              </Field>
            </Column>
          ))}
        </Row>
        <FieldError error={isBackwards ? t('problems.ends_before_start') : undefined} />
      </ScrollView>
      <Row gap={10}>
        <Button look="plain" label={t('explore.clear')} onPress={() => setFilters({})} />
        <Button grow label={t('explore.show')} disabled={isBackwards} onPress={() => onApply(filters)} />
      </Row>
    </Sheet>
  );
}
