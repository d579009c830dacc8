import pLimit from 'p-limit';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {type Language, languageSchema} from '../../../domain/language';
import type {Device, Unsubscribe} from '../../platform/device';
import type {PlatformServices} from '../../platform/services';
import {type SessionState, type SessionUser, storedSessionSchema} from '../../store/sessionState';
import {readCachedValue, writeStoredValue} from '../storage/storedValue';

const SESSION_KEY = 'session';

export type SessionStore = StoreApi<SessionState>;

function getDeviceLanguage(device: Device): Language {
  return device.getLanguageCodes().flatMap(code => languageSchema.safeParse(code).data ?? [])[0] ?? 'en';
}

export function createSessionStore(device: Device): SessionStore {
  return createStore<SessionState>(() => ({
    isReady: false,
    language: getDeviceLanguage(device),
    isLanguageUnsent: false,
    user: null,
    listenerError: null,
  }));
}

/** Does nothing while signed out. */
export function updateUser(store: SessionStore, getChanges: (user: SessionUser) => Partial<SessionUser>): void {
  store.setState(({user}) => ({user: user && {...user, ...getChanges(user)}}));
}

export async function restoreState({storage}: PlatformServices, store: SessionStore): Promise<void> {
  store.setState({...(await readCachedValue(storage, SESSION_KEY, storedSessionSchema)), isReady: true});
}

/** Stores every change, in order. The Firebase tokens are not part of the state; they stay in the keychain. */
export function persistState({storage, crashReporter}: PlatformServices, store: SessionStore): Unsubscribe {
  const enqueueTask = pLimit(1);
  return store.subscribe(({language, isLanguageUnsent, user}) => {
    enqueueTask(() => writeStoredValue(storage, SESSION_KEY, {language, isLanguageUnsent, user})).catch(
      crashReporter.reportError,
    );
  });
}
