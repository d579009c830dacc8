import {
  appendFile,
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  MainBundlePath,
  mkdir,
  moveFile,
  readFile,
  readFileAssets,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {errorCodes, isErrorWithCode, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import type {FileSystem, PickedFile} from '../files';

const FILE_SCHEME = 'file://';

function createParentDirectory(path: string): Promise<void> {
  return mkdir(path.slice(0, path.lastIndexOf('/')), {NSURLIsExcludedFromBackupKey: true});
}

async function removePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

// react-native-fs has a picker too, but cannot stat its result on Android or read it with readFile on iOS.
async function pickFile(): Promise<PickedFile | null> {
  try {
    const [{uri, size}] = await pick();
    // readFile accepts Android's content URI as it is, but does not decode iOS's file URL.
    const path = uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
    return {path, sizeBytes: size ?? 0};
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const nativeFiles: FileSystem = {
  cacheDirectory: CachesDirectoryPath,
  documentDirectory: DocumentDirectoryPath,
  hasPath: exists,
  readFile,
  async writeFile(path, content, encoding) {
    await createParentDirectory(path);
    await writeFile(path, content, encoding);
  },
  appendFile,
  async moveFile(sourcePath, destinationPath) {
    await createParentDirectory(destinationPath);
    // iOS refuses to move a file onto an existing one.
    await removePath(destinationPath);
    await moveFile(sourcePath, destinationPath);
  },
  removePath,
  readFontBase64(fontFamily) {
    const fontPath = `fonts/${fontFamily}.ttf`;
    return Platform.OS === 'android'
      ? readFileAssets(fontPath, 'base64')
      : readFile(`${MainBundlePath}/${fontPath}`, 'base64');
  },
  pickFile,
};
