export type Unsubscribe = () => void;

export interface Connectivity {
  /** False only when the phone is certain that it has no network. */
  isOnline(): boolean;
  subscribe(onChange: () => void): Unsubscribe;
}

export interface Device {
  /** Returns the user's ISO 639-1 language codes, most preferred first. */
  getLanguageCodes(): string[];
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}
