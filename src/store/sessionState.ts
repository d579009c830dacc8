import {z} from 'zod';
import {accountSchema} from '../../domain/account';
import {languageSchema} from '../../domain/language';
import {type Member, memberSchema} from '../../domain/member';

const openedOrganizationSchema = memberSchema.pick({orgId: true, orgName: true});
export type OpenedOrganization = z.infer<typeof openedOrganizationSchema>;

const sessionUserSchema = z.object({
  uid: z.string(),
  account: accountSchema.nullable(),
  /** Null until the server has answered once. */
  memberships: z.array(memberSchema).nullable(),
  selectedOrgId: z.string().nullable(),
  /** The organizations that can have a workspace on this phone. */
  openedOrganizations: z.array(openedOrganizationSchema),
  /** True once the server has revoked the session or deleted the account. */
  isRevoked: z.boolean(),
});
export type SessionUser = z.infer<typeof sessionUserSchema>;

export const storedSessionSchema = z.object({
  language: languageSchema,
  /** True from the moment the user chooses a language on this phone until the account has it. */
  isLanguageUnsent: z.boolean(),
  user: sessionUserSchema.nullable(),
});

export interface SessionState extends z.infer<typeof storedSessionSchema> {
  /** False while the stored state is being read, or erased on sign-out. */
  isReady: boolean;
  listenerError: unknown;
}

type SessionStage =
  | {type: 'restoring' | 'signedOut' | 'loadingMemberships' | 'invited' | 'onboarding' | 'accessEnded'}
  | {type: 'active'; member: Member};

export function createSessionUser(uid: string): SessionUser {
  return {uid, account: null, memberships: null, selectedOrgId: null, openedOrganizations: [], isRevoked: false};
}

export function getMemberships(user: SessionUser | null, status: Member['status']): Member[] {
  return user?.memberships?.filter(member => member.status === status) ?? [];
}

function excludeOrganizations(
  organizations: OpenedOrganization[],
  excluded: OpenedOrganization[],
): OpenedOrganization[] {
  return organizations.filter(({orgId}) => !excluded.some(other => other.orgId === orgId));
}

export function applyMemberships(user: SessionUser, memberships: Member[]): SessionUser {
  const activeOrganizations = memberships
    .filter(({status}) => status === 'active')
    .map(({orgId, orgName}) => ({orgId, orgName}));
  const endedOrganizations = excludeOrganizations(user.openedOrganizations, activeOrganizations);
  return {
    ...user,
    memberships,
    // Without a selection, an organization joined on another phone could replace the one on screen.
    selectedOrgId: user.selectedOrgId ?? activeOrganizations[0]?.orgId ?? null,
    openedOrganizations: [...endedOrganizations, ...activeOrganizations],
  };
}

/**
 * True if a collector account was removed since the last known `user.memberships`, even if it has rejoined on
 * another phone. Firebase reports the revocation only when the ID token expires, up to an hour later.
 */
export function hasMissedRemoval(user: SessionUser | null, memberships: Member[]): boolean {
  const knownMember = getMemberships(user, 'active').find(({accountKind}) => accountKind === 'collector');
  return knownMember !== undefined && memberships.some(({removedAt}) => removedAt !== knownMember.removedAt);
}

/** Returns an organization to which the user has lost access without having been told. */
export function findEndedOrganization(user: SessionUser): OpenedOrganization | undefined {
  const activeMemberships = user.isRevoked ? [] : getMemberships(user, 'active');
  return (
    excludeOrganizations(user.openedOrganizations, activeMemberships)[0] ??
    // A collector account whose invite was withdrawn has nothing else to open.
    getMemberships(user, 'removed').find(({accountKind}) => accountKind === 'collector')
  );
}

/** Decides which part of the app the user sees. */
export function getSessionStage({isReady, user}: Pick<SessionState, 'isReady' | 'user'>): SessionStage {
  if (!isReady) {
    return {type: 'restoring'};
  }
  if (user && findEndedOrganization(user)) {
    return {type: 'accessEnded'};
  }
  if (!user || user.isRevoked) {
    return {type: 'signedOut'};
  }
  if (!user.memberships) {
    return {type: 'loadingMemberships'};
  }
  const activeMemberships = getMemberships(user, 'active');
  const member = activeMemberships.find(({orgId}) => orgId === user.selectedOrgId) ?? activeMemberships[0];
  if (member) {
    return {type: 'active', member};
  }
  return {type: getMemberships(user, 'invited').length > 0 ? 'invited' : 'onboarding'};
}
