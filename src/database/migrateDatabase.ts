import { FailureError } from '../models/failure';
import type { Database } from './createDatabase';
import { API_PROJECTS } from './migrations/apiProjects';
import { API_RUNS } from './migrations/apiRuns';
import { CLEANUP_CANDIDATES } from './migrations/cleanupCandidates';
import { FORMAT_CHECKS } from './migrations/formatChecks';
import { INITIAL_TABLES } from './migrations/initialTables';
import { RECIPES } from './migrations/recipes';
import { REVIEWS } from './migrations/reviews';
import { RUN_FINDINGS } from './migrations/runFindings';
import { RUN_HISTORY } from './migrations/runHistory';
import { SCANS } from './migrations/scans';
import { SCHEMA_ORIGINS } from './migrations/schemaOrigins';

/** `PRAGMA user_version` counts the migrations that have run. Append; never edit a released one. */
const MIGRATIONS = [
  INITIAL_TABLES,
  RUN_FINDINGS,
  CLEANUP_CANDIDATES,
  FORMAT_CHECKS,
  SCHEMA_ORIGINS,
  [...API_PROJECTS, ...API_RUNS],
  RECIPES,
  [...REVIEWS, ...RUN_HISTORY],
  SCANS,
];

const CONNECTION_PRAGMAS = [
  'PRAGMA foreign_keys = ON',
  // Deleted and temporary data must not stay readable on disk.
  'PRAGMA secure_delete = ON',
  'PRAGMA temp_store = MEMORY',
];

/** Configures the connection and brings the tables up to date. */
export async function migrateDatabase(database: Database): Promise<void> {
  const [{ user_version: storedVersion }] = await database.runQuery<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (storedVersion > MIGRATIONS.length) {
    throw new FailureError({ code: 'databaseTooNew' });
  }
  for (const pragma of CONNECTION_PRAGMAS) {
    await database.runQuery(pragma);
  }
  if (storedVersion === 0) {
    // Returns freed pages to the system. It takes effect only before the first table exists.
    await database.runQuery('PRAGMA auto_vacuum = FULL');
  }
  for (let version = storedVersion + 1; version <= MIGRATIONS.length; version += 1) {
    const statements = [...MIGRATIONS[version - 1], `PRAGMA user_version = ${version}`];
    await database.runBatch(statements.map(sql => ({ sql })));
  }
}
