type FileEncoding = 'utf8' | 'base64';

export interface PickedFile {
  path: string;
  sizeBytes: number;
}

/** Paths are absolute and have no `file://` scheme. */
export interface FileSystem {
  /** The system can empty this directory. Only files under it can be shared. */
  cacheDirectory: string;
  documentDirectory: string;
  hasPath(path: string): Promise<boolean>;
  readFile(path: string, encoding: FileEncoding): Promise<string>;
  /** Creates missing parent directories and replaces an existing file. */
  writeFile(path: string, content: string, encoding: FileEncoding): Promise<void>;
  appendFile(path: string, text: string): Promise<void>;
  /** Creates missing parent directories and replaces an existing file. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  removePath(path: string): Promise<void>;
  /** Reads the bundled font whose file is `<fontFamily>.ttf`. */
  readFontBase64(fontFamily: string): Promise<string>;
  /** Opens the system's document picker. Returns null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
