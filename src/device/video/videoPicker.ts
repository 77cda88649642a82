import { File } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { VideoPicker } from '@/services/video';
import { deleteIfExists, streamFileChunk } from '../files';

export const videoPicker: VideoPicker = {
  async pickVideo() {
    // Without allowsEditing this is PHPicker or Android's photo picker; neither needs a permission.
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'videos',
      // Any other mode may transcode the whole video before the picker returns.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    const uri = assets?.[0]?.uri;
    if (uri === undefined) return null;
    const copy = new File(uri);
    // The asset's own fileSize is optional on Android.
    return {
      uri,
      byteCount: copy.size,
      readChunk: (offset, byteCount) => streamFileChunk(copy, offset, byteCount),
      discard: async () => deleteIfExists(copy),
    };
  },
};
