import { useMutation } from '@tanstack/react-query';
import { limits } from '@wine/contract';
import { type ReactNode, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { uploadPhoto } from '@/platform/api/photos';
import { type PickedPhoto, pickPhotos } from '@/platform/photo-picker';
import { Button, IconButton } from '@/ui/button';
import { useErrorMessage } from '@/ui/failure';
import { useField } from '@/ui/form';
import { FieldError } from '@/ui/input';
import { Column, Row, Section } from '@/ui/layout';
import { Badge } from '@/ui/notices';
import { Photo } from '@/ui/photo';
import { joinParts } from '../listings/words';

export const PHOTO_UPLOAD = ['photo-upload'];

function PhotoTile({
  ids,
  index,
  onChange,
}: {
  ids: string[];
  index: number;
  onChange(ids: string[]): void;
}): ReactNode {
  const { t } = useTranslation();
  const number = index + 1;
  const others = ids.filter((_, place) => place !== index);
  const moveTo = (place: number): void =>
    onChange([...others.slice(0, place), ...ids.slice(index, number), ...others.slice(place)]);
  return (
    <Column style={{ width: '48%' }}>
      <Photo id={ids[index]} size="small" style={{ aspectRatio: 4 / 3 }} />
      {index === 0 && (
        <View style={{ position: 'absolute', top: 8, left: 8 }}>
          <Badge tone="accent" label={t('editor.cover')} />
        </View>
      )}
      <Row gap={0} style={{ justifyContent: 'space-between' }}>
        <IconButton
          icon="chevron-left"
          label={t('editor.moveEarlier', { number })}
          disabled={index === 0}
          onPress={() => moveTo(index - 1)}
        />
        <IconButton
          icon="trash"
          label={t('editor.removePhoto', { number })}
          onPress={() => onChange(others)}
        />
        <IconButton
          icon="chevron-right"
          label={t('editor.moveLater', { number })}
          disabled={number === ids.length}
          onPress={() => moveTo(number)}
        />
      </Row>
    </Column>
  );
}

export function PhotosField(): ReactNode {
  const { t } = useTranslation();
  const wordError = useErrorMessage();
  const { getValues } = useFormContext<{ photos: string[] }>();
  const { value: ids, onChange, error } = useField<string[]>('photos');
  const [complaints, setComplaints] = useState<string[]>([]);
  const most = limits.photosPerListing;

  // One at a time, so that they keep their order and one bad file costs no other.
  const upload = useMutation({
    mutationKey: PHOTO_UPLOAD,
    async mutationFn(picked: PickedPhoto[]) {
      for (const { name, file } of picked) {
        const complain = (reason: string): void =>
          setComplaints((earlier) => [...earlier, joinParts([name, reason], ': ')]);
        if (getValues('photos').length >= most) complain(t('problems.too_many'));
        else
          await uploadPhoto(file).then(
            (id) => onChange([...getValues('photos'), id]),
            (failure: unknown) => complain(wordError(failure)),
          );
      }
    },
  });
  const add = async (source: 'camera' | 'gallery'): Promise<void> => {
    const picked = await pickPhotos(source, most - ids.length).catch(() => 'denied' as const);
    setComplaints(picked === 'denied' ? [t('editor.cameraDenied')] : []);
    if (picked !== 'denied') upload.mutate(picked);
  };

  const disabled = ids.length >= most || upload.isPending;
  return (
    <Section title={t('editor.photos')} hint={t('editor.photosHint', { most })} gap={8}>
      {ids.length > 0 && (
        <Row wrap gap={4} style={{ justifyContent: 'space-between' }}>
          {ids.map((id, index) => (
            <PhotoTile key={id} ids={ids} index={index} onChange={onChange} />
          ))}
        </Row>
      )}
      <Row gap={10}>
        <Button
          grow
          look="secondary"
          icon="image"
          label={t('editor.gallery')}
          busy={upload.isPending}
          disabled={disabled}
          onPress={() => add('gallery')}
        />
        <Button
          grow
          look="secondary"
          icon="camera"
          label={t('editor.camera')}
          disabled={disabled}
          onPress={() => add('camera')}
        />
      </Row>
      <FieldError error={joinParts([...complaints, error], '\n')} />
    </Section>
  );
}
