import type {ScreenMap} from '../../navigation/types';
import InviteMemberScreen from './InviteMemberScreen';
import MembersScreen from './MembersScreen';

export type MembersRoutes = {
  Members: undefined;
  InviteMember: undefined;
};

export const membersScreens: ScreenMap<keyof MembersRoutes> = {
  Members: MembersScreen,
  InviteMember: InviteMemberScreen,
};
