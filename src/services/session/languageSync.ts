import pLimit from 'p-limit';
import type {Unsubscribe} from '../../platform/device';
import type {PlatformServices} from '../../platform/services';
import {getMemberships} from '../../store/sessionState';
import {updateAccount} from '../api/accounts';
import {ConnectionError} from '../api/apiError';
import {updateOrganization} from '../api/organizations';
import type {SessionStore} from './sessionStore';

/**
 * A language chosen on this phone is sent to the account and to the organizations that the user owns. With no
 * unsent choice, the phone follows the account.
 */
export function startLanguageSync(platform: PlatformServices, store: SessionStore): Unsubscribe {
  const {firebase, connectivity, crashReporter} = platform;
  const enqueueTask = pLimit(1);

  async function sendLanguage(): Promise<void> {
    const {language, isLanguageUnsent, user} = store.getState();
    if (!isLanguageUnsent || !user?.account || !user.memberships || user.isRevoked || !connectivity.isOnline()) {
      return;
    }
    const ownerships = getMemberships(user, 'active').filter(({role}) => role === 'owner');
    await Promise.all([
      updateAccount(firebase, user.uid, {language}),
      ...ownerships.map(({orgId}) => updateOrganization(firebase, orgId, {language})),
    ]);
    store.setState(state => (state.language === language ? {isLanguageUnsent: false} : state));
  }

  function scheduleSend(): void {
    enqueueTask(sendLanguage).catch((error: unknown) => {
      // The next change of state or connectivity, or the next launch, tries again.
      if (!(error instanceof ConnectionError)) {
        crashReporter.reportError(error);
      }
    });
  }

  const unsubscribeFromConnectivity = connectivity.subscribe(scheduleSend);
  const unsubscribeFromStore = store.subscribe(({isLanguageUnsent, user}, previousState) => {
    const language = user?.account?.language;
    if (isLanguageUnsent) {
      scheduleSend();
    } else if (language && previousState.user && language !== previousState.user.account?.language) {
      store.setState({language});
    }
  });
  return () => {
    unsubscribeFromConnectivity();
    unsubscribeFromStore();
  };
}
