import { File } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

export interface PickedPhoto {
  name: string;
  file: Blob;
}

export type PickPhotos = (source: 'camera' | 'gallery', most: number) => Promise<PickedPhoto[] | 'denied'>;

export const pickPhotos: PickPhotos = async (source, most) => {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
  const { assets } = await (source === 'camera' ? launchCameraAsync : launchImageLibraryAsync)({
    mediaTypes: 'images',
    quality: 0.9,
    allowsMultipleSelection: true,
    selectionLimit: most,
    // An iPhone then hands over JPEG in place of HEIC.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return (assets ?? []).map(({ uri, fileName }) => ({ name: fileName ?? '', file: new File(uri) }));
};
