import type { PatchRun, PatchTarget } from '../../models/patchRun';
import type { Payload } from '../../models/payload';
import type { Project } from '../../models/project';
import type { Snapshot } from '../../models/snapshot';
import { encodeUtf8 } from '../../models/utf8';
import { createEntryName } from '../zip/createEntryName';
import type { NamedBytes } from '../zip/types';
import {
  CORPUS_DIRECTORY,
  FORMAT_VERSION,
  MANIFEST_ENTRY,
  PATCH_RUNS_ENTRY,
  PATCH_TARGETS_DIRECTORY,
  SNAPSHOT_CORPUS_DIRECTORY,
  SNAPSHOTS_ENTRY,
} from './layout';
import type { LinkedPatchRunRecord } from './patchRunRecords';
import type { LinkedSnapshotRecord, SnapshotPayloadRecord } from './snapshotRecords';

/** `entryNames` has the entry of each of `payloads`. */
export function encodeManifest(
  { name, createdAt, schemaOptions }: Project,
  payloads: Payload[],
  entryNames: string[],
): NamedBytes {
  return encodeRecord(MANIFEST_ENTRY, {
    formatVersion: FORMAT_VERSION,
    name,
    createdAt,
    schemaOptions,
    payloads: payloads.map(({ id, fileName, sha256, updatedAt }, index) => ({
      id,
      fileName,
      entry: entryNames[index],
      sha256,
      updatedAt,
    })),
  });
}

export function getPayloadEntryName(payload: Payload, index: number): string {
  return CORPUS_DIRECTORY + createEntryName(index, payload.fileName);
}

export function encodeSnapshots(snapshots: Snapshot[]): NamedBytes {
  const records = snapshots.map(
    (snapshot, index): LinkedSnapshotRecord & { corpusSha: string } => ({
      id: snapshot.id,
      label: snapshot.label,
      createdAt: snapshot.createdAt,
      schemaOptions: snapshot.schemaOptions,
      baselineSha: snapshot.baselineSha,
      candidateSha: snapshot.candidateSha,
      corpusSha: snapshot.corpusSha,
      corpusEntry: getNumberedEntryName(SNAPSHOT_CORPUS_DIRECTORY, index),
    }),
  );
  return encodeRecord(SNAPSHOTS_ENTRY, records);
}

export function encodeSnapshotCorpus(snapshotIndex: number, payloads: Payload[]): NamedBytes {
  const records = payloads.map(({ id, fileName, sha256, updatedAt }): SnapshotPayloadRecord => ({
    id,
    fileName,
    sha256,
    updatedAt,
  }));
  return encodeRecord(getNumberedEntryName(SNAPSHOT_CORPUS_DIRECTORY, snapshotIndex), records);
}

export function encodePatchRuns(runs: PatchRun[]): NamedBytes {
  const records = runs.map((run, index): LinkedPatchRunRecord => ({
    id: run.id,
    appliedAt: run.appliedAt,
    patchSha: run.patchSha,
    expandsWildcards: run.expandsWildcards,
    targetsEntry: getNumberedEntryName(PATCH_TARGETS_DIRECTORY, index),
  }));
  return encodeRecord(PATCH_RUNS_ENTRY, records);
}

export function encodePatchTargets(runIndex: number, targets: PatchTarget[]): NamedBytes {
  return encodeRecord(getNumberedEntryName(PATCH_TARGETS_DIRECTORY, runIndex), targets);
}

function getNumberedEntryName(directory: string, index: number): string {
  return `${directory}${index + 1}.json`;
}

function encodeRecord(name: string, value: unknown): NamedBytes {
  return { name, bytes: encodeUtf8(JSON.stringify(value, null, 2)) };
}
