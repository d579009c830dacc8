import type {Billing} from './billing';
import type {Connectivity, CrashReporter, Device} from './device';
import type {FileSystem} from './files';
import type {FirebaseClients} from './firebase';
import type {ImagePicker, MediaStore} from './media';
import type {PdfGenerator, PdfViewer} from './pdf';
import type {Sharing} from './sharing';
import type {KeyValueStorage} from './storage';

/** What differs between a phone, the browser preview and a test. Each entry point hands one in. */
export interface PlatformServices {
  firebase: FirebaseClients;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  device: Device;
  files: FileSystem;
  imagePicker: ImagePicker;
  mediaStore: MediaStore;
  pdfGenerator: PdfGenerator;
  PdfViewer: PdfViewer;
  sharing: Sharing;
  billing: Billing;
  crashReporter: CrashReporter;
}
