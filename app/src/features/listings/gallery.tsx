import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Touchable } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Photo } from '@/ui/photo';
import { GUTTER, radius, useColors, useWide } from '@/ui/theme';

export function Gallery({ photos }: { photos: string[] }): ReactNode {
  const { t } = useTranslation();
  const isWide = useWide();
  const { accent } = useColors();
  const [shown, setShown] = useState(0);
  return (
    <Column gap={12}>
      <Photo
        id={photos[shown] ?? photos[0]}
        size={isWide ? 'large' : 'medium'}
        style={[{ width: '100%', aspectRatio: 4 / 3 }, !isWide && { borderRadius: 0 }]}
      />
      {photos.length > 1 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ gap: 4, paddingHorizontal: isWide ? 0 : GUTTER - 4 }}
        >
          {photos.map((id, index) => (
            <Touchable
              key={id}
              aria-label={t('events.photo', { number: index + 1 })}
              onPress={() => setShown(index)}
              style={{
                padding: 2,
                borderWidth: 2,
                borderRadius: radius.control,
                borderColor: index === shown ? accent : 'transparent',
              }}
            >
              <Photo id={id} size="small" style={{ width: 60, height: 45, borderRadius: 8 }} />
            </Touchable>
          ))}
        </ScrollView>
      )}
    </Column>
  );
}
