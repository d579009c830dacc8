import {createStore, type StoreApi} from 'zustand/vanilla';
import {type Language, languageSchema} from '../../../domain/language';
import type {Member} from '../../../domain/member';
import type {Unsubscribe} from '../../platform/device';
import type {PlatformServices} from '../../platform/services';
import {type SessionState, type SessionUser, storedSessionSchema} from '../../store/sessionState';
import {watchAccount} from '../api/accounts';
import {signOutOfFirebase, watchSignedInUid} from '../api/auth';
import {watchMemberships} from '../api/members';
import {readCachedValue, writeStoredValue} from '../storage/storedValue';
import {createWorkspace, type Workspace} from '../storage/workspace';

const SESSION_KEY = 'session';

export interface Session {
  store: StoreApi<SessionState>;
  /** Restores the stored state, so that the app opens offline, and then follows Firebase. */
  start(): Unsubscribe;
  /** Restarts the account and membership listeners after `listenerError`. */
  restartListeners(): void;
  setLanguage(language: Language): void;
  selectOrganization(orgId: string): void;
  getWorkspace(uid: string, orgId: string): Workspace;
  /** Purges the workspace of an organization to which the user has lost access. */
  leaveOrganization(orgId: string): Promise<void>;
  /** Purges every workspace of the user, unsent work included. */
  signOut(): Promise<void>;
}

function getDeviceLanguage({device}: PlatformServices): Language {
  return device.getLanguageCodes().flatMap(code => languageSchema.safeParse(code).data ?? [])[0] ?? 'en';
}

function applyMemberships({openedOrganizations}: SessionUser, memberships: Member[]): Partial<SessionUser> {
  const newOrganizations = memberships
    .filter(({orgId, status}) => status === 'active' && !openedOrganizations.some(opened => opened.orgId === orgId))
    .map(({orgId, orgName}) => ({orgId, orgName}));
  return {memberships, openedOrganizations: [...openedOrganizations, ...newOrganizations]};
}

export function createSession(platform: PlatformServices): Session {
  const {firebase, storage, crashReporter} = platform;
  const store = createStore<SessionState>(() => ({
    isRestored: false,
    language: getDeviceLanguage(platform),
    user: null,
    listenerError: null,
  }));
  const workspaces = new Map<string, Workspace>();
  let listenerSubscriptions: Unsubscribe[] = [];

  function updateUser(getChanges: (user: SessionUser) => Partial<SessionUser>): void {
    store.setState(({user}) => ({user: user && {...user, ...getChanges(user)}}));
  }

  function stopListeners(): void {
    listenerSubscriptions.splice(0).forEach(unsubscribe => unsubscribe());
  }

  function restartListeners(): void {
    stopListeners();
    store.setState({listenerError: null});
    const {user} = store.getState();
    if (!user || user.isRevoked) {
      return;
    }
    const error = (listenerError: unknown): void => store.setState({listenerError});
    listenerSubscriptions = [
      watchMemberships(firebase, user.uid).subscribe({
        next: memberships => updateUser(currentUser => applyMemberships(currentUser, memberships)),
        error,
      }),
      watchAccount(firebase, user.uid).subscribe({next: account => updateUser(() => ({account})), error}),
    ];
  }

  function applySignedInUid(uid: string | null): void {
    if (uid === null || uid === store.getState().user?.uid) {
      updateUser(() => ({isRevoked: uid === null}));
    } else {
      store.setState({
        user: {uid, account: null, memberships: null, selectedOrgId: null, openedOrganizations: [], isRevoked: false},
      });
    }
    restartListeners();
  }

  async function restoreState(): Promise<void> {
    const isFirstLaunch = (await storage.getAllKeys()).length === 0;
    store.setState({...(await readCachedValue(storage, SESSION_KEY, storedSessionSchema)), isRestored: true});
    // The iOS keychain outlives a reinstall, which must start signed out.
    if (isFirstLaunch) {
      await signOutOfFirebase(firebase);
    }
  }

  function start(): Unsubscribe {
    const stopPersisting = store.subscribe(({language, user}) => {
      writeStoredValue(storage, SESSION_KEY, {language, user}).catch(crashReporter.reportError);
    });
    const authSubscription = restoreState()
      .catch((error: unknown) => {
        crashReporter.reportError(error);
        store.setState({isRestored: true});
      })
      .then(() => watchSignedInUid(firebase, applySignedInUid));
    return () => {
      stopPersisting();
      stopListeners();
      void authSubscription.then(unsubscribe => unsubscribe());
    };
  }

  function getWorkspace(uid: string, orgId: string): Workspace {
    const key = `${uid}/${orgId}`;
    const workspace = workspaces.get(key) ?? createWorkspace(platform, uid, orgId);
    workspaces.set(key, workspace);
    return workspace;
  }

  async function purgeWorkspace(uid: string, orgId: string): Promise<void> {
    await getWorkspace(uid, orgId).purge();
    workspaces.delete(`${uid}/${orgId}`);
  }

  async function leaveOrganization(orgId: string): Promise<void> {
    const {user} = store.getState();
    if (user) {
      await purgeWorkspace(user.uid, orgId);
      updateUser(({openedOrganizations}) => ({
        openedOrganizations: openedOrganizations.filter(opened => opened.orgId !== orgId),
      }));
    }
  }

  async function signOut(): Promise<void> {
    const {user} = store.getState();
    stopListeners();
    store.setState({user: null});
    await Promise.all([
      signOutOfFirebase(firebase),
      ...(user?.openedOrganizations.map(({orgId}) => purgeWorkspace(user.uid, orgId)) ?? []),
    ]);
  }

  return {
    store,
    start,
    restartListeners,
    setLanguage: language => store.setState({language}),
    selectOrganization: selectedOrgId => updateUser(() => ({selectedOrgId})),
    getWorkspace,
    leaveOrganization,
    signOut,
  };
}
