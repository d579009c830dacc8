import {NoDataState, Screen} from '../components/ui';
import {useSession, useSessionState} from '../hooks/useSession';
import {getSessionStage} from '../store/sessionState';
import {OrganizationNavigator} from './OrganizationNavigator';
import {ACCESS_ENDED_SCREENS, INVITED_SCREENS, ONBOARDING_SCREENS, SIGNED_OUT_SCREENS} from './screenMaps';
import {StackNavigator} from './StackNavigator';

const SCREENS_BY_STAGE = {
  signedOut: SIGNED_OUT_SCREENS,
  onboarding: ONBOARDING_SCREENS,
  invited: INVITED_SCREENS,
  accessEnded: ACCESS_ENDED_SCREENS,
};

export function RootNavigator(): React.JSX.Element | null {
  const session = useSession();
  const state = useSessionState(sessionState => sessionState);
  const stage = getSessionStage(state);

  switch (stage.type) {
    case 'restoring':
      return null;
    case 'loadingMemberships':
      return (
        <Screen>
          <NoDataState error={state.listenerError} onRetry={session.restartListeners} />
        </Screen>
      );
    case 'active':
      return <OrganizationNavigator key={`${stage.member.uid}/${stage.member.orgId}`} member={stage.member} />;
    default:
      return <StackNavigator key={stage.type} screens={SCREENS_BY_STAGE[stage.type]} />;
  }
}
