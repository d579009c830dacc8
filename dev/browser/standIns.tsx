import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {fromByteArray} from 'base64-js';
import {useMemo} from 'react';
import type {PickedFile} from '../../src/platform/files';
import type {ImagePicker, ImageSize} from '../../src/platform/media';
import type {PdfGenerator, PdfViewerProps} from '../../src/platform/pdf';
import type {PlatformServices} from '../../src/platform/services';
import type {SharedFile, Sharing} from '../../src/platform/sharing';
import {createId} from '../../src/services/createId';
import {createFakeConnectivity} from '../../test/fakes/connectivity';
import {createMemoryFileSystem} from '../standIns/memoryFileSystem';
import {FONT_URLS} from './fonts';
import {showNotice} from './notice';

async function readBytes(source: Blob | Response): Promise<Uint8Array> {
  return new Uint8Array(await source.arrayBuffer());
}

function chooseFile(accept: string): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file', accept});
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

async function pickFile(): Promise<PickedFile | null> {
  const file = await chooseFile('');
  if (!file) {
    return null;
  }
  const path = `/picked/${file.name}`;
  files.contents.set(path, await readBytes(file));
  return {path, sizeBytes: file.size};
}

const files = createMemoryFileSystem({
  pickFile,
  readFontBase64: async fontFamily => fromByteArray(await readBytes(await fetch(String(FONT_URLS.get(fontFamily))))),
});

const imagePicker: ImagePicker = {
  async pickImage({maxSizePixels}) {
    const file = await chooseFile('image/*');
    if (!file) {
      return {status: 'cancelled'};
    }
    const isScalable = file.type === 'image/png' || file.type === 'image/jpeg';
    return {
      status: 'picked',
      base64: fromByteArray(await readBytes(isScalable ? await scaleImage(file, maxSizePixels) : file)),
    };
  },
};

async function scaleImage(file: File, maxSizePixels: ImageSize): Promise<Blob> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, maxSizePixels.width / bitmap.width, maxSizePixels.height / bitmap.height);
  const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({type: file.type, quality: 0.9});
}

function createFileUrl({path, mime}: SharedFile): string {
  return URL.createObjectURL(new Blob([files.readBytes(path).slice()], {type: mime}));
}

async function downloadFile(file: SharedFile): Promise<void> {
  Object.assign(document.createElement('a'), {
    href: createFileUrl(file),
    download: file.path.split('/').at(-1),
  }).click();
}

const sharing: Sharing = {
  shareFile: downloadFile,
  shareText: async text => showNotice(text),
  async shareToWhatsApp(file, message, mobile) {
    showNotice(`WhatsApp to ${mobile ?? 'a chosen chat'}:\n${message}`);
    await downloadFile(file);
  },
  async saveFile(file) {
    await downloadFile(file);
    return 'downloads';
  },
};

const pdfGenerator: PdfGenerator = {
  async generatePdf(request) {
    const response = await fetch('/print-pdf', {method: 'POST', body: JSON.stringify(request)});
    if (!response.ok) {
      throw new Error(`/print-pdf failed with status ${response.status}`);
    }
    const path = `${files.cacheDirectory}/${createId()}.pdf`;
    files.contents.set(path, await readBytes(response));
    return path;
  },
};

function PdfViewer({filePath}: PdfViewerProps): React.JSX.Element {
  const url = useMemo(() => createFileUrl({path: filePath, mime: 'application/pdf'}), [filePath]);
  return <iframe title="PDF" src={`${url}#toolbar=0&view=FitH`} style={{flex: 1, border: 0}} />;
}

// Starts online whatever navigator.onLine says: the emulators are reachable on a computer with no network.
const connectivity = createFakeConnectivity();
window.addEventListener('online', () => connectivity.setOnline(true));
window.addEventListener('offline', () => connectivity.setOnline(false));

export const browserStandIns: Omit<PlatformServices, 'firebase' | 'mediaStore' | 'billing'> = {
  storage: createAsyncStorage('saabhar'),
  connectivity,
  device: {
    getLanguageCodes: () => navigator.languages.map(tag => tag.slice(0, 2)),
    openUrl: async url => showNotice(`Opens ${decodeURIComponent(url)}`),
    openAppSettings: async () => showNotice("Opens the phone's settings"),
  },
  files,
  imagePicker,
  pdfGenerator,
  PdfViewer,
  sharing,
  crashReporter: {reportError: error => console.error(error)},
};
