import { getOutcome } from '../models/outcome';
import type { Project } from '../models/project';
import { encodeSchemaOptions, type ProjectSchemaOptions } from '../models/schemaOptions';
import type { SqlStatement } from '../services/SqlDriver';
import { type Database, getRequiredRow } from './createDatabase';
import type { Table } from './tables';

type ProjectRow = Omit<Project, 'replayStale' | 'schemaOptions' | 'verdictCounts' | 'outcome'> & {
  replayStale: number;
  schemaOptions: string;
  counts: string | null;
  findings: string | null;
};

type NewProject = Pick<Project, 'id' | 'name' | 'createdAt' | 'updatedAt' | 'schemaOptions'>;

/** The tables that a `Project` is read from. */
export const PROJECT_SUMMARY_TABLES: Table[] = ['Project', 'Payload', 'ReplayRun'];

const SELECT_PROJECTS = `
  SELECT Project.id, name, createdAt, updatedAt, replayStale, Project.schemaOptions,
    finishedAt AS lastReplayAt, counts, findings,
    (SELECT count(*) FROM Payload WHERE projectId = Project.id) AS payloadCount
  FROM Project LEFT JOIN ReplayRun ON ReplayRun.projectId = Project.id AND ReplayRun.isVisible
  WHERE Project.isVisible`;

function decodeProject({ counts, findings, ...row }: ProjectRow): Project {
  const run =
    counts !== null && findings !== null
      ? { counts: JSON.parse(counts), findings: JSON.parse(findings) }
      : null;
  return {
    ...row,
    replayStale: row.replayStale === 1,
    schemaOptions: JSON.parse(row.schemaOptions),
    verdictCounts: run && run.findings.checkedCounts,
    outcome: run && getOutcome(run),
  };
}

/** The most recently changed project comes first. */
export async function listProjects(database: Database): Promise<Project[]> {
  const rows = await database.runQuery<ProjectRow>(
    `${SELECT_PROJECTS} ORDER BY updatedAt DESC, Project.rowid DESC`,
  );
  return rows.map(decodeProject);
}

export async function readProject(database: Database, projectId: string): Promise<Project> {
  const rows = await database.runQuery<ProjectRow>(`${SELECT_PROJECTS} AND Project.id = ?`, [
    projectId,
  ]);
  return decodeProject(getRequiredRow(rows));
}

/** The revision increases with every change of a schema, a payload or the schema options. */
export async function readInputRevision(database: Database, projectId: string): Promise<number> {
  const rows = await database.runQuery<{ inputRevision: number }>(
    'SELECT inputRevision FROM Project WHERE id = ?',
    [projectId],
  );
  return getRequiredRow(rows).inputRevision;
}

/** The project stays invisible until `buildPublishProject`. */
export function buildStageProject(project: NewProject): SqlStatement {
  const { id, name, createdAt, updatedAt, schemaOptions } = project;
  return {
    sql: 'INSERT INTO Project (id, name, createdAt, updatedAt, schemaOptions) VALUES (?, ?, ?, ?, ?)',
    params: [id, name, createdAt, updatedAt, encodeSchemaOptions(schemaOptions)],
  };
}

export function buildPublishProject(projectId: string): SqlStatement {
  return { sql: 'UPDATE Project SET isVisible = 1 WHERE id = ?', params: [projectId] };
}

export function buildRenameProject(
  projectId: string,
  name: string,
  updatedAt: string,
): SqlStatement {
  return {
    sql: 'UPDATE Project SET name = ?, updatedAt = ? WHERE id = ?',
    params: [name, updatedAt, projectId],
  };
}

export function buildTouchProject(projectId: string, updatedAt: string): SqlStatement {
  return { sql: 'UPDATE Project SET updatedAt = ? WHERE id = ?', params: [updatedAt, projectId] };
}

export function buildUpdateSchemaOptions(
  projectId: string,
  schemaOptions: ProjectSchemaOptions,
): SqlStatement {
  return {
    sql: 'UPDATE Project SET schemaOptions = ? WHERE id = ?',
    params: [encodeSchemaOptions(schemaOptions), projectId],
  };
}

/** Belongs in every batch that changes a schema, a payload's text or the schema options. */
export function buildMarkReplayStale(projectId: string, updatedAt: string): SqlStatement {
  return {
    sql: `UPDATE Project SET replayStale = 1, inputRevision = inputRevision + 1, updatedAt = ?
      WHERE id = ?`,
    params: [updatedAt, projectId],
  };
}

export function buildDeleteProject(projectId: string): SqlStatement {
  return { sql: 'DELETE FROM Project WHERE id = ?', params: [projectId] };
}
