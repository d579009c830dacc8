import {randomInt} from 'node:crypto';
import {z} from 'zod';
import type {Account} from '../../../domain/account';
import {CODE_LENGTH, CODE_LIFETIME_MS} from '../../../domain/signInCode';
import {parseDocument} from '../common/documents';
import {createCallableError} from '../common/errors';
import type {FunctionDependencies} from '../dependencies';
import {computeKeyedHash} from './keyedHash';
import {decrementCounters} from './throttle';

const MAX_ATTEMPT_COUNT = 5;

const challengeSchema = z.object({
  codeHash: z.string(),
  expiresAtMs: z.number(),
  attemptCount: z.int(),
  /** Null if the code creates a personal account. */
  uid: z.string().nullable(),
  /** The address that the code proves, unless the account already has it. */
  email: z.string().nullable(),
  /** The throttle counters that a correct code decrements. */
  counterIds: z.array(z.string()),
});
type Challenge = z.infer<typeof challengeSchema>;
const challengeListSchema = z.object({challenges: z.array(challengeSchema)});

type NewChallenge = Pick<Challenge, 'uid' | 'email' | 'counterIds'> & {code: string};

export function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/**
 * Replaces the live challenges of `subject` (a phone for sign-in, a uid for an e-mail change) and returns those
 * that it replaced. They share one document, so parallel guesses are serialized.
 */
function updateChallenges(
  dependencies: FunctionDependencies,
  subject: string,
  getNextChallenges: (liveChallenges: Challenge[]) => Challenge[],
): Promise<Challenge[]> {
  const {firestore, clock} = dependencies;
  const reference = firestore.collection('signInChallenges').doc(computeKeyedHash(dependencies, 'subject', subject));
  return firestore.runTransaction(async transaction => {
    const {challenges = []} = parseDocument(challengeListSchema, await transaction.get(reference)) ?? {};
    const nowMs = clock.now().getTime();
    const liveChallenges = challenges.filter(
      ({expiresAtMs, attemptCount}) => nowMs < expiresAtMs && attemptCount < MAX_ATTEMPT_COUNT,
    );
    const nextChallenges = getNextChallenges(liveChallenges);
    if (nextChallenges.length > 0) {
      transaction.set(reference, {challenges: nextChallenges, expiresAt: new Date(nowMs + CODE_LIFETIME_MS)});
    } else if (challenges.length > 0) {
      transaction.delete(reference);
    }
    return liveChallenges;
  });
}

export async function addChallenges(
  dependencies: FunctionDependencies,
  subject: string,
  newChallenges: NewChallenge[],
): Promise<void> {
  const challenges = newChallenges.map(({code, ...fields}) => ({
    ...fields,
    codeHash: computeKeyedHash(dependencies, 'code', subject, code),
    expiresAtMs: dependencies.clock.now().getTime() + CODE_LIFETIME_MS,
    attemptCount: 0,
  }));
  await updateChallenges(dependencies, subject, liveChallenges => [...liveChallenges, ...challenges]);
}

/** A code that two challenges share by chance matches neither, so it cannot open another person's account. */
function findMatch(challenges: Challenge[], codeHash: string): Challenge | undefined {
  const matches = challenges.filter(challenge => challenge.codeHash === codeHash);
  return matches.length === 1 ? matches[0] : undefined;
}

/** Removes and returns the challenge that `code` matches. A wrong code counts against every live challenge. */
export async function consumeChallenge(
  dependencies: FunctionDependencies,
  subject: string,
  code: string,
): Promise<Challenge> {
  const codeHash = computeKeyedHash(dependencies, 'code', subject, code);
  const checkedChallenges = await updateChallenges(dependencies, subject, liveChallenges => {
    const match = findMatch(liveChallenges, codeHash);
    return match
      ? liveChallenges.filter(challenge => challenge !== match)
      : liveChallenges.map(challenge => ({...challenge, attemptCount: challenge.attemptCount + 1}));
  });

  // An error thrown inside the transaction would roll back the attempt count.
  if (checkedChallenges.length === 0) {
    throw createCallableError('failed-precondition', 'CODE_EXPIRED', 'No live challenge exists for code');
  }
  const challenge = findMatch(checkedChallenges, codeHash);
  if (!challenge) {
    throw createCallableError('invalid-argument', 'CODE_INCORRECT', 'code matches no live challenge');
  }
  await decrementCounters(dependencies.firestore, challenge.counterIds);
  return challenge;
}

/** Erases the challenges that name `account`. Throttle counters hold only keyed hashes, and expire in a day. */
export async function eraseSignInRecords(dependencies: FunctionDependencies, account: Account): Promise<void> {
  await updateChallenges(dependencies, account.uid, () => []);
  await updateChallenges(dependencies, account.phone, liveChallenges =>
    liveChallenges.filter(({uid, email}) => (uid === null ? email !== account.email : uid !== account.uid)),
  );
}
