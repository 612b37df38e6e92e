import type {Database} from '../database/connection';
import type {Mailer} from '../mail/mailer';
import type {MediaStore} from '../media/mediaStore';
import type {Clock} from './clock';
import type {Keys} from './keys';
import type {Logger} from './logger';

/** The dependencies of every handler and job. */
export type Context = {
  database: Database;
  mailer: Mailer;
  clock: Clock;
  logger: Logger;
  keys: Keys;
  mediaStore: MediaStore;
};
