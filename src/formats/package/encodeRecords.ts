import { formatRecipe } from '../../engine/recipe/file/formatRecipe';
import type { Recipe } from '../../engine/recipe/types';
import type { SchemaOptions } from '../../engine/schema/types';
import type { Review } from '../../models/acceptance';
import type { Payload } from '../../models/payload';
import type { Project } from '../../models/project';
import type { RecipeList } from '../../models/recipe';
import type { ScanBreaks } from '../../models/replay';
import type { SchemaOrigins } from '../../models/schema';
import type { ProjectSchemaOptions } from '../../models/schemaOptions';
import { encodeUtf8 } from '../../models/utf8';
import { createEntryName } from '../zip/createEntryName';
import type { NamedBytes } from '../zip/types';
import {
  CORPUS_DIRECTORY,
  type FormatVersion,
  type HistorySection,
  MANIFEST_ENTRY,
  RECIPE_DIRECTORY,
} from './layout';
import { omitEmptyReview } from './reviewRecords';

export type PackagedProject = Pick<Project, 'name' | 'createdAt' | 'schemaOptions'> & {
  schemaOrigins?: SchemaOrigins;
  review: Review;
  /** A package leaves out a scan as it does a replay, and records what that scan found. */
  scan?: ScanBreaks;
};

export type PackagedPayload = Omit<Payload, 'inspection'>;

/** `entryNames` has the entry of each of `payloads`. */
export function encodeManifest(
  { name, createdAt, schemaOptions, schemaOrigins, review, scan }: PackagedProject,
  payloads: PackagedPayload[],
  entryNames: string[],
  formatVersion: FormatVersion,
  { recipes, current }: RecipeList,
): NamedBytes {
  const recipeRecords = recipes.map((recipe, index) => ({
    entry: getRecipeEntryName(index),
    isCurrent: recipe === current,
  }));
  return encodeRecord(MANIFEST_ENTRY, {
    formatVersion,
    name,
    createdAt,
    schemaOptions: omitDefaultRole(schemaOptions),
    schemaOrigins,
    review: omitEmptyReview(review),
    scan,
    payloads: payloads.map(({ id, fileName, sha256, updatedAt, exchange, assignment }, index) => ({
      id,
      fileName,
      entry: entryNames[index],
      sha256,
      updatedAt,
      exchange,
      assignment,
    })),
    recipes: recipes.length === 0 ? undefined : recipeRecords,
  });
}

export function encodeRecipeEntry(recipe: Recipe, index: number): NamedBytes {
  return { name: getRecipeEntryName(index), bytes: encodeUtf8(formatRecipe(recipe)) };
}

function getRecipeEntryName(index: number): string {
  return `${RECIPE_DIRECTORY}${index + 1}.json`;
}

/** Versions 1 and 2 have no role. */
export function omitDefaultRole({ role, ...options }: ProjectSchemaOptions): SchemaOptions {
  return role === 'incoming' ? options : { ...options, role };
}

export function getPayloadEntryName(payload: PackagedPayload, index: number): string {
  return CORPUS_DIRECTORY + createEntryName(index, payload.fileName);
}

/** Version 1: every record of the section, each with the name of the entry that has its rows. */
export function encodeLinkedIndex(section: HistorySection, records: object[]): NamedBytes {
  return encodeRecord(
    section.indexEntry,
    records.map((record, index) => ({
      ...record,
      [section.rowsEntryMember]: getRowsEntryName(section, index),
    })),
  );
}

export function encodeLinkedRows(
  section: HistorySection,
  recordIndex: number,
  rows: object[],
): NamedBytes {
  return encodeRecord(getRowsEntryName(section, recordIndex), rows);
}

/** From version 2: the entries that give the section's stream when they are concatenated. */
export function encodeStreamIndex(section: HistorySection, partNames: string[]): NamedBytes {
  return encodeRecord(section.indexEntry, { parts: partNames });
}

/** One line of a stream. Texts of `textSizes` bytes follow it. */
export function encodeStreamedRecord(
  section: HistorySection,
  record: object,
  rows: object[],
  textSizes: number[],
): Uint8Array {
  return encodeUtf8(`${JSON.stringify({ ...record, [section.rowsMember]: rows, textSizes })}\n`);
}

export function getPartEntryName({ directory }: HistorySection, partIndex: number): string {
  return `${directory}${partIndex + 1}.part`;
}

function getRowsEntryName({ directory }: HistorySection, recordIndex: number): string {
  return `${directory}${recordIndex + 1}.json`;
}

function encodeRecord(name: string, value: unknown): NamedBytes {
  return { name, bytes: encodeUtf8(JSON.stringify(value, null, 2)) };
}
