import type { Clock } from '@notary/core/time';
import type { Logger } from 'pino';
import type { TimestampService } from '../pades/timestamp-service';
import type { AuthorityGateway } from '../providers/authority';
import type { RevocationListSource } from '../providers/http-revocation-lists';
import type { PopulationDatabase } from '../providers/population';
import type { SmsGateway } from '../providers/sms';
import type { Recognizer } from '../recognition/recognizer';
import type { Db, Tx } from './database/database';
import type { Files } from './files/files';
import type { Jobs } from './jobs/jobs';
import type { Journal } from './journal/journal';
import type { Keyring } from './keys/keyring';

/** All that a use case may touch outside its arguments. */
export interface Context {
  mode: 'demo' | 'serve';
  /** The address at which the public reaches this server, without a final slash. */
  publicUrl: string;
  /** A template in this folder replaces the built-in one of the same name. */
  templatesDir?: string;
  clock: Clock;
  log: Logger;
  /** Never use this inside a transaction: pass the transaction down. */
  db: Db;
  keys: Keyring;
  files: Files;
  jobs: Jobs;
  journal: Journal;
  sms: SmsGateway;
  population: PopulationDatabase;
  authority: AuthorityGateway;
  recognizer: Recognizer;
  /** The operator's RFC 3161 service. Without one, the built-in service stamps. */
  timestamps?: TimestampService;
  /** For the issuers above the operator's CA and its timestamp service. */
  outsideLists?: RevocationListSource;
  /**
   * The one transaction that carries a request's effect. What `work` returns must be the route's
   * reply: it is stored with the effect, and a retry with the same Idempotency-Key gets it again.
   */
  commit<T>(work: (tx: Tx) => Promise<T>): Promise<T>;
}
