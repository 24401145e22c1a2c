export interface Submission {
  /** The same on every attempt, so that the authority records a deed once. */
  key: string;
  record: object;
  pdf: Buffer;
}

export type AuthorityAnswer =
  { result: 'accepted' } | { result: 'rejected'; code: string } | { result: 'unreachable' };

/** The state's notarization database. */
export interface AuthorityGateway {
  submit(submission: Submission): Promise<AuthorityAnswer>;
}
