import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type City, limits } from '@wine/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { queries } from '@/platform/api/client';
import { Pending } from '@/ui/failure';
import { Chooser, Field, Input } from '@/ui/input';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

export function CitySheet({ onChoose, onClose }: { onChoose(city: City): void; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const cities = useQuery(
    queries.places.cities.queryOptions({
      input: { q },
      placeholderData: keepPreviousData,
      staleTime: Infinity,
    }),
  );
  const choose = (city: City): void => {
    onClose();
    onChoose(city);
  };
  return (
    <Sheet title={t('common.city')} onClose={onClose}>
      <Input
        label={t('common.searchCity')}
        value={q}
        onChangeText={setQ}
        maxLength={limits.nameLength}
        autoCorrect={false}
      />
      <ScrollView style={{ height: 380 }} keyboardShouldPersistTaps="handled">
        {!cities.data && <Pending query={cities} heights={[52, 53, 54]} />}
        {cities.data?.items.map((city) => (
          <ListRow
            key={`${city.name} ${city.lat} ${city.lng}`}
            title={city.name}
            detail={city.province}
            onPress={() => choose(city)}
          />
        ))}
        {cities.data?.items.length === 0 && <Text color="muted">{t('common.noCity')}</Text>}
      </ScrollView>
      <Text kind="small" color="muted">
        {t('common.placeCredit')}
      </Text>
    </Sheet>
  );
}

export function CityPicker({
  name,
  error,
  onChoose,
}: {
  name: string;
  error?: string;
  onChoose(city: City): void;
}): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <Field label={t('common.city')} error={error}>
      <Chooser label={t('common.city')} text={name} isWrong={Boolean(error)} onPress={() => setOpen(true)} />
      {isOpen && <CitySheet onChoose={onChoose} onClose={() => setOpen(false)} />}
    </Field>
  );
}
