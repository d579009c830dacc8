import type {ErrorReason} from '../../domain/callables';
import type {Language} from '../../domain/language';
import {en} from './locales/en';
import {gu} from './locales/gu';
import {hi} from './locales/hi';
import {mr} from './locales/mr';

type Locale = typeof en;
export type Translation = Locale & {reasons: Record<ErrorReason, string>};

/** Each feature translates the reasons of its own callables; they are looked up under one key. */
function mergeReasons(locale: Locale): Translation {
  return {
    ...locale,
    reasons: {
      ...locale.cash.reasons,
      ...locale.common.reasons,
      ...locale.donors.reasons,
      ...locale.events.reasons,
      ...locale.members.reasons,
      ...locale.newReceipt.reasons,
      ...locale.onboarding.reasons,
      ...locale.pending.reasons,
      ...locale.receiptBook.reasons,
      ...locale.settings.reasons,
      ...locale.signIn.reasons,
      ...locale.upgrade.reasons,
    },
  };
}

export const TRANSLATIONS: Record<Language, Translation> = {
  en: mergeReasons(en),
  hi: mergeReasons(hi),
  mr: mergeReasons(mr),
  gu: mergeReasons(gu),
};
