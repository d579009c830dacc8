export interface CodeDelivery {
  /** Null when the phone has no account and the request had no e-mail. */
  email: string | null;
  phone: string;
  code: string;
}

export interface SignInDependencies {
  /** Sends the codes of one request. The result becomes the callable's response. */
  deliverCode(deliveries: CodeDelivery[]): Promise<Record<string, unknown>>;
}
