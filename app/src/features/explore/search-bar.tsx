import { limits } from '@wine/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, TextInput, View } from 'react-native';
import { useServiceConfig } from '@/platform/api/service-config';
import { IconButton } from '@/ui/button';
import { Chip } from '@/ui/chips';
import { Icon } from '@/ui/icon';
import { useInputStyles } from '@/ui/input';
import { Column, Row } from '@/ui/layout';
import { GUTTER, radius, useColors } from '@/ui/theme';
import { InboxButton } from '../inbox/inbox';
import { FiltersSheet } from './filters-sheet';
import { countFilters, type Filters, shortcutDays } from './search-state';

interface SearchBarProps {
  text: string;
  filters: Filters;
  onText(text: string): void;
  onFilters(filters: Filters): void;
}

export function SearchBar({ text, filters, onText, onFilters }: SearchBarProps): ReactNode {
  const { t } = useTranslation();
  const input = useInputStyles();
  const [isOpen, setOpen] = useState(false);
  const days = shortcutDays(Date.now(), useServiceConfig().utcOffset);
  const number = countFilters(filters);
  const apply = (chosen: Filters): void => {
    setOpen(false);
    onFilters(chosen);
  };
  return (
    <Column gap={10} style={{ paddingVertical: 12 }}>
      <Row gap={4} style={{ paddingLeft: GUTTER, paddingRight: 12 }}>
        <View style={[input.box, { flex: 1, gap: 10, paddingRight: 4, borderRadius: radius.round }]}>
          <Icon name="search" color="muted" />
          <TextInput
            role="searchbox"
            aria-label={t('explore.search')}
            placeholder={t('explore.search')}
            placeholderTextColor={useColors().muted}
            value={text}
            maxLength={limits.nameLength}
            autoCorrect={false}
            enterKeyHint="search"
            onChangeText={onText}
            style={input.text}
          />
          {text !== '' && (
            <IconButton icon="x" label={t('editor.clear', { label: text })} onPress={() => onText('')} />
          )}
        </View>
        <InboxButton />
      </Row>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: 8, paddingHorizontal: GUTTER }}
      >
        <Chip
          role="button"
          icon="filters"
          label={number > 0 ? t('explore.filtersOn', { number }) : t('explore.filters')}
          isChosen={number > 0}
          onPress={() => setOpen(true)}
        />
        {(['today', 'weekend'] as const).map((name) => {
          const isChosen = filters.from === days[name].from && filters.to === days[name].to;
          return (
            <Chip
              key={name}
              label={t(`explore.${name}`)}
              isChosen={isChosen}
              onPress={() =>
                onFilters({ ...filters, ...(isChosen ? { from: undefined, to: undefined } : days[name]) })
              }
            />
          );
        })}
      </ScrollView>
      {isOpen && <FiltersSheet initial={filters} onApply={apply} onClose={() => setOpen(false)} />}
    </Column>
  );
}
