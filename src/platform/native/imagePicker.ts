import {launchImageLibrary} from 'react-native-image-picker';
import type {ImagePicker} from '../media';

export const nativeImagePicker: ImagePicker = {
  async pickImage({maxSizePixels}) {
    // The library resolves with an errorCode and never rejects.
    const {didCancel, errorCode, errorMessage, assets} = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: maxSizePixels.width,
      maxHeight: maxSizePixels.height,
      // A quality below 1 makes both platforms re-encode HEIC and WebP as JPEG, also when no scaling is needed.
      quality: 0.9,
      includeBase64: true,
    });
    if (didCancel) {
      return {status: 'cancelled'};
    }
    if (errorCode === 'permission') {
      return {status: 'denied'};
    }
    const base64 = assets?.[0]?.base64;
    if (base64 === undefined) {
      throw new Error(`launchImageLibrary returned no image; errorCode ${errorCode}, errorMessage ${errorMessage}`);
    }
    return {status: 'picked', base64};
  },
};
