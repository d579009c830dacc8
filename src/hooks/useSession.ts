import {useStore} from 'zustand';
import type {Account} from '../../domain/account';
import type {Language} from '../../domain/language';
import type {Member} from '../../domain/member';
import type {Session} from '../services/session/createSession';
import {getMemberships, type SessionState} from '../store/sessionState';
import {createRequiredContext} from './createRequiredContext';

export const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');

export function useSessionState<Value>(selectValue: (state: SessionState) => Value): Value {
  return useStore(useSession().store, selectValue);
}

export function useLanguage(): Language {
  return useSessionState(state => state.language);
}

/** The change shows at once, and reaches the account and the organizations that the user owns when online. */
export function useChangeLanguage(): (language: Language) => void {
  return useSession().setLanguage;
}

/** Returns null while signed out and until the server has sent the account once. */
export function useAccount(): Account | null {
  return useSessionState(state => state.user?.account ?? null);
}

export function useMemberships(status: Member['status']): Member[] {
  return getMemberships(
    useSessionState(state => state.user),
    status,
  );
}
