import type { PhotoSize } from '@wine/contract';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { photoUrl } from '@/platform/api/photos';
import { Icon } from './icon';
import { radius, themed } from './theme';

/** With no photo, or none loaded yet, a quiet ground with a glass. */
export function Photo({
  id,
  size,
  style,
}: {
  id: string | null | undefined;
  size: PhotoSize;
  style: StyleProp<ViewStyle>;
}): ReactNode {
  return (
    <View style={[useStyles().frame, style]}>
      <Icon name="wine" color="outline" size={24} />
      {id && (
        <Image
          source={photoUrl(id, size)}
          recyclingKey={id}
          alt=""
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.surface,
    backgroundColor: colors.sunken,
  },
}));
