import type {ScreenMap} from '../../navigation/types';
import InviteMemberScreen from './InviteMemberScreen';
import MemberScreen from './MemberScreen';
import MembersScreen from './MembersScreen';

export type MembersRoutes = {
  Members: undefined;
  Member: {uid: string};
  /** The parameters fill in the form for a member who is invited again. */
  InviteMember: {name: string; phone: string; email: string} | undefined;
};

export const membersScreens: ScreenMap<keyof MembersRoutes> = {
  Members: MembersScreen,
  Member: MemberScreen,
  InviteMember: InviteMemberScreen,
};
