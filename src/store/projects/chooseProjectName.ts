import type { Database } from '../../database/createDatabase';
import { listProjects } from '../../database/projectRepository';
import { LIMITS } from '../../models/limits';
import { findUnusedName } from '../../models/names';

/** Returns `name`, with a number appended when a stored project already has it. */
export async function chooseProjectName(database: Database, name: string): Promise<string> {
  const usedNames = (await listProjects(database)).map(project => project.name);
  return findUnusedName(name, usedNames, LIMITS.projectNameLength);
}
