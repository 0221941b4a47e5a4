import type { Config } from './config.ts';
import type { Database } from './db/client.ts';

export type Clock = () => Date;

/** The dependencies of every service function. */
export interface ServerContext {
  config: Config;
  db: Database;
  getNow: Clock;
}
