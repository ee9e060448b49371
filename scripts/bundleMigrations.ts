// Collects drizzle-kit's SQL files into one JSON array, which Metro, Jest and Node can all import.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const MIGRATIONS_DIRECTORY = 'src/database/migrations';

const migrations = readdirSync(MIGRATIONS_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.sql'))
  .sort()
  .map((fileName) => readFileSync(join(MIGRATIONS_DIRECTORY, fileName), 'utf8'));

writeFileSync(join(MIGRATIONS_DIRECTORY, 'migrations.json'), `${JSON.stringify(migrations, null, 2)}\n`);
