import type { City, Location, Position } from '@wine/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { account } from '@/platform/account';
import { MapView } from '@/platform/map-view';
import { TextField, useField } from '@/ui/form';
import { Field, Input } from '@/ui/input';
import { radius, useColors } from '@/ui/theme';
import { CityPicker } from '../places/city-picker';
import { formatCoordinates, parseCoordinates } from './typed-values';

const OBELISCO: Position = { lat: -34.6037, lng: -58.3816 };

/** A new listing starts in the organizer's own city. */
export function blankLocation(): Location {
  return { address: '', city: account.get()?.user.city.name ?? '', zone: '', position: null };
}

export function LocationFields(): ReactNode {
  const { t } = useTranslation();
  const { accent, sunken, hairline } = useColors();
  const city = useField<string>('location.city');
  const pin = useField<Position | null>('location.position');
  const [center, setCenter] = useState(pin.value ?? account.get()?.user.city ?? OBELISCO);
  const [typed, setTyped] = useState(formatCoordinates(pin.value));

  const chooseCity = (chosen: City): void => {
    city.onChange(chosen.name);
    if (!pin.value) setCenter(chosen);
  };
  const placePin = (position: Position): void => {
    pin.onChange(position);
    setTyped(formatCoordinates(position));
  };
  const type = (text: string): void => {
    const position = parseCoordinates(text);
    setTyped(text);
    pin.onChange(position);
    if (position) setCenter(position);
  };

  return (
    <>
      <TextField name="location.address" label={t('editor.address')} autoComplete="street-address" />
      <CityPicker name={city.value} error={city.error} onChoose={chooseCity} />
      <TextField name="location.zone" label={t('editor.zone')} />
      <Field label={t('editor.map')} hint={t('editor.mapHint')} error={pin.error}>
        <View
          style={{ height: 260, overflow: 'hidden', borderRadius: radius.surface, backgroundColor: sunken }}
        >
          <MapView
            label={t('editor.map')}
            center={center}
            pin={pin.value}
            onPlacePin={placePin}
            colors={{ pin: accent, ground: sunken, grid: hairline }}
          />
        </View>
      </Field>
      <Input
        label={t('editor.coordinates')}
        hint={t('editor.coordinatesHint')}
        error={typed.trim() !== '' && !pin.value ? t('editor.coordinatesWrong') : undefined}
        value={typed}
        autoCorrect={false}
        onChangeText={type}
      />
    </>
  );
}
