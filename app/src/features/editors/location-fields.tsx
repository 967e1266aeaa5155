import { useQuery } from '@tanstack/react-query';
import type { City, Location, Place, Position } from '@wine/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { account } from '@/platform/account';
import { queries } from '@/platform/api/client';
import { Button } from '@/ui/button';
import { TextField, useField } from '@/ui/form';
import { Field, Input } from '@/ui/input';
import { around, ThemedMap } from '@/ui/map';
import { Banner } from '@/ui/notices';
import { radius, useColors } from '@/ui/theme';
import { joinParts } from '../listings/words';
import { CityPicker } from '../places/city-picker';
import { homeCity } from '../places/home-city';
import { PlaceSuggestions } from '../places/place-suggestions';
import { formatCoordinates, parseCoordinates } from './typed-values';

const STREET_VIEW = 0.008;

/** A new listing starts in the organizer's own city. */
export function blankLocation(): Location {
  return { address: '', city: account.get()?.user.city.name ?? '', zone: '', position: null };
}

/** A position only suggests its city and zone: near a border the guess is often wrong. */
function AreaSuggestion({ position }: { position: Position }): ReactNode {
  const { t } = useTranslation();
  const [city, zone] = [useField<string>('location.city'), useField<string>('location.zone')];
  const guess = useQuery(queries.places.at.queryOptions({ input: position })).data;
  if (!guess?.city || (guess.city === city.value && (guess.zone === zone.value || guess.zone === '')))
    return null;
  const accept = (): void => {
    city.onChange(guess.city);
    zone.onChange(guess.zone);
  };
  return (
    <Button
      small
      look="secondary"
      icon="map-pin"
      label={t('editor.useArea', { area: joinParts([guess.zone, guess.city], ', ') })}
      onPress={accept}
    />
  );
}

export function LocationFields(): ReactNode {
  const { t } = useTranslation();
  const [address, city, zone] = [
    useField<string>('location.address'),
    useField<string>('location.city'),
    useField<string>('location.zone'),
  ];
  const pin = useField<Position | null>('location.position');
  const [focus, setFocus] = useState(() => around(pin.value ?? homeCity(), STREET_VIEW));
  const [typed, setTyped] = useState(formatCoordinates(pin.value));
  const [lookup, setLookup] = useState('');
  /** Shown on the map, but not part of the form until it is confirmed or moved. */
  const [guessedPin, setGuessedPin] = useState<Position | null>(null);

  const setPin = (position: Position | null, text = formatCoordinates(position)): void => {
    pin.onChange(position);
    setTyped(text);
    setGuessedPin(null);
  };
  const choosePlace = ({ lat, lng, ...place }: Place): void => {
    const isExact = !place.approximate && place.address !== '';
    setLookup('');
    address.onChange(place.address);
    city.onChange(place.city);
    zone.onChange(place.zone);
    setPin(isExact ? { lat, lng } : null);
    if (!isExact) setGuessedPin({ lat, lng });
    setFocus(around({ lat, lng }, STREET_VIEW));
  };
  const chooseCity = (chosen: City): void => {
    city.onChange(chosen.name);
    if (!pin.value && !guessedPin) setFocus(around(chosen, STREET_VIEW));
  };
  const typeAddress = (text: string): void => {
    address.onChange(text);
    setLookup(text);
  };
  const typeCoordinates = (text: string): void => {
    const position = parseCoordinates(text);
    setPin(position, text);
    if (position) setFocus(around(position, STREET_VIEW));
  };

  return (
    <>
      <Input
        label={t('editor.address')}
        value={address.value}
        error={address.error}
        autoComplete="off"
        onChangeText={typeAddress}
      />
      <PlaceSuggestions text={lookup} onChoose={choosePlace} />
      <Field label={t('editor.map')} hint={t('editor.mapHint')} error={pin.error}>
        <View
          style={{
            height: 260,
            overflow: 'hidden',
            borderRadius: radius.surface,
            backgroundColor: useColors().sunken,
          }}
        >
          <ThemedMap focus={focus} pin={guessedPin ?? pin.value} onPlace={setPin} />
        </View>
      </Field>
      {guessedPin && (
        <Banner icon="triangle-alert" title={t('editor.approximate')} text={t('editor.approximateHelp')}>
          <Button small label={t('editor.confirmPin')} onPress={() => setPin(guessedPin)} />
        </Banner>
      )}
      <Input
        label={t('editor.coordinates')}
        hint={t('editor.coordinatesHint')}
        error={typed.trim() !== '' && !pin.value ? t('editor.coordinatesWrong') : undefined}
        value={typed}
        autoCorrect={false}
        onChangeText={typeCoordinates}
      />
      {pin.value && <AreaSuggestion position={pin.value} />}
      <CityPicker name={city.value} error={city.error} onChoose={chooseCity} />
      <TextField name="location.zone" label={t('editor.zone')} />
    </>
  );
}
