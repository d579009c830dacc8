import type {Language} from '../language';
import en from './en.json';
import gu from './gu.json';
import hi from './hi.json';
import mr from './mr.json';

/** The Privacy screen and the public web page show the same text. The translations are model-labelled. */
export const PRIVACY_POLICIES: Record<Language, typeof en> = {en, hi, mr, gu};
