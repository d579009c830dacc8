import type {Language} from '../../../domain/language';

type CodePurpose =
  | {type: 'signIn' | 'emailChange'}
  /** The recipient is the owner, who passes the code to the collector. */
  | {type: 'collectorSignIn'; collectorName: string};

export interface CodeDelivery {
  /** Null when the phone has no account and the request had no e-mail. */
  email: string | null;
  language: Language;
  purpose: CodePurpose;
  phone: string;
  code: string;
}

export interface SignInDependencies {
  /** Sends the codes of one request. The result becomes the callable's response. */
  deliverCode(deliveries: CodeDelivery[]): Promise<Record<string, unknown>>;
}
