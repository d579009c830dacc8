import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {PlatformServices} from '../services';
import {createNativeConnectivity} from './connectivity';
import {nativeDevice} from './device';
import {nativeFiles} from './files';
import {nativeImagePicker} from './imagePicker';
import {createNativePdfGenerator} from './pdfGenerator';
import {NativePdfViewer} from './PdfViewer';
import {nativeSharing} from './sharing';

/** Returns the services that the release and debug entry points share. */
export function createNativeServices(): Omit<
  PlatformServices,
  'firebase' | 'mediaStore' | 'billing' | 'crashReporter'
> {
  return {
    storage: createAsyncStorage('saabhar'),
    connectivity: createNativeConnectivity(),
    device: nativeDevice,
    files: nativeFiles,
    imagePicker: nativeImagePicker,
    pdfGenerator: createNativePdfGenerator(),
    PdfViewer: NativePdfViewer,
    sharing: nativeSharing,
  };
}
