import type {DonorApi} from '../api/donors';
import type {Cache} from './cache';
import type {Outbox} from './outbox';

/** What sending and downloading share. */
export interface SyncContext {
  orgId: string;
  api: DonorApi;
  cache: Cache;
  outbox: Outbox;
  /**
   * Runs `operation` after storage is loaded and earlier operations have finished, then publishes the state.
   * Every access to `cache` and `outbox` goes through it. `operation` must not wait for the network.
   */
  runExclusively<Result>(operation: () => Result | Promise<Result>): Promise<Result>;
}
