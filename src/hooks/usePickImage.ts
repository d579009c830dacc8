import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {toByteArray} from 'base64-js';
import {IMAGE_SIZE_PIXELS, type ImageKind} from '../../domain/media';
import type {ImagePickResult} from '../platform/media';
import {assertValidMedia} from '../services/api/mediaStore';
import {usePlatform} from './usePlatform';

/** Opens the photo library, and calls `onPick` with an image of an accepted type and size. */
export function usePickImage(
  kind: ImageKind,
  onPick: (base64: string) => void | Promise<void>,
): UseMutationResult<ImagePickResult['status'], Error, void> {
  const {imagePicker} = usePlatform();
  return useMutation({
    async mutationFn() {
      const result = await imagePicker.pickImage({maxSizePixels: IMAGE_SIZE_PIXELS[kind]});
      if (result.status === 'picked') {
        assertValidMedia(toByteArray(result.base64), 'image');
        await onPick(result.base64);
      }
      return result.status;
    },
  });
}
