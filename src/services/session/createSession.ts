import type {Language} from '../../../domain/language';
import type {Unsubscribe} from '../../platform/device';
import type {PlatformServices} from '../../platform/services';
import {applyMemberships, createSessionUser, hasMissedRemoval} from '../../store/sessionState';
import {watchAccount} from '../api/accounts';
import {signOutOfFirebase, watchSignedInUid} from '../api/auth';
import {watchMemberships} from '../api/members';
import {startLanguageSync} from './languageSync';
import {createSessionStore, persistState, restoreState, type SessionStore, updateUser} from './sessionStore';
import {createWorkspaceRegistry, type WorkspaceRegistry} from './workspaceRegistry';

export interface Session extends WorkspaceRegistry {
  store: SessionStore;
  /** Restores the stored state, so that the app opens offline, and then follows Firebase. */
  startSession(): Unsubscribe;
  /** Restarts the account and membership listeners after `listenerError`. */
  restartListeners(): void;
  setLanguage(language: Language): void;
  selectOrganization(orgId: string): void;
  /** Purges an organization to which the user has lost access, and signs out if the session can open no other. */
  leaveOrganization(orgId: string): Promise<void>;
  /** Purges every workspace of the user, unsent work included. Never rejects. */
  signOut(): Promise<void>;
}

export function createSession(platform: PlatformServices): Session {
  const {firebase, crashReporter} = platform;
  const store = createSessionStore(platform.device);
  const workspaces = createWorkspaceRegistry(platform);
  const listenerSubscriptions: Unsubscribe[] = [];
  let isFirebaseSigningOut = false;

  function stopListeners(): void {
    listenerSubscriptions.splice(0).forEach(unsubscribe => unsubscribe());
  }

  function restartListeners(): void {
    stopListeners();
    store.setState({listenerError: null});
    const uid = store.getState().user?.uid;
    if (uid === undefined) {
      return;
    }
    const recordError = (listenerError: unknown): void => store.setState({listenerError});
    listenerSubscriptions.push(
      watchAccount(firebase, uid).subscribe({
        next: account => (account ? updateUser(store, () => ({account})) : handleRevocation()),
        error: recordError,
      }),
      watchMemberships(firebase, uid).subscribe({
        next: memberships =>
          hasMissedRemoval(store.getState().user, memberships)
            ? handleRevocation()
            : updateUser(store, user => applyMemberships(user, memberships)),
        error: recordError,
      }),
    );
  }

  /** A user with workspaces is signed out by `leaveOrganization`, after their unsent work has been shown. */
  function handleRevocation(): void {
    stopListeners();
    updateUser(store, () => ({isRevoked: true}));
    if (store.getState().user?.openedOrganizations.length === 0) {
      void signOut();
    }
  }

  function applySignedInUid(uid: string | null): void {
    // When its start-up ends, the SDK reports the keychain's user before it applies a queued sign-out.
    if (isFirebaseSigningOut) {
      return;
    }
    const {user} = store.getState();
    // Offline, the SDK still reports the user of a session that the server has revoked.
    if (uid === null || (uid === user?.uid && user.isRevoked)) {
      handleRevocation();
      return;
    }
    store.setState({user: uid === user?.uid ? user : createSessionUser(uid)});
    restartListeners();
  }

  /** Not awaited: it waits for the SDK's start-up, which can take a minute on a stalled network. */
  function startFirebaseSignOut(): void {
    isFirebaseSigningOut = true;
    signOutOfFirebase(firebase)
      .finally(() => (isFirebaseSigningOut = false))
      .catch(crashReporter.reportError);
  }

  function startSession(): Unsubscribe {
    const subscriptions = [persistState(platform, store), startLanguageSync(platform, store), stopListeners];
    let isStopped = false;
    void restoreState(platform, store).then(() => {
      if (isStopped) {
        return;
      }
      // The keychain can outlive the stored state: after an interrupted sign-out, and after a reinstall on iOS.
      if (!store.getState().user) {
        startFirebaseSignOut();
      }
      subscriptions.push(watchSignedInUid(firebase, applySignedInUid));
    });
    return () => {
      isStopped = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }

  async function signOut(): Promise<void> {
    const {user} = store.getState();
    stopListeners();
    startFirebaseSignOut();
    // The user stays in the stored state until the purge ends, so that the next launch resumes an interrupted one.
    store.setState({isReady: false});
    const purges = user?.openedOrganizations.map(({orgId}) => workspaces.purgeWorkspace(user.uid, orgId));
    await Promise.all(purges ?? []).catch(crashReporter.reportError);
    store.setState({isReady: true, isLanguageUnsent: false, user: null});
  }

  async function leaveOrganization(orgId: string): Promise<void> {
    const {user} = store.getState();
    if (!user || user.account?.kind === 'collector' || (user.isRevoked && user.openedOrganizations.length <= 1)) {
      return signOut();
    }
    await workspaces.purgeWorkspace(user.uid, orgId);
    updateUser(store, ({openedOrganizations}) => ({
      openedOrganizations: openedOrganizations.filter(opened => opened.orgId !== orgId),
    }));
  }

  return {
    ...workspaces,
    store,
    startSession,
    restartListeners,
    setLanguage: language => store.setState({language, isLanguageUnsent: true}),
    selectOrganization: selectedOrgId => updateUser(store, () => ({selectedOrgId})),
    leaveOrganization,
    signOut,
  };
}
