import type { Database } from '../database/Database';
import type { Dependencies } from '../platform/Dependencies';

export interface ServiceContext extends Dependencies {
  database: Database;
}
