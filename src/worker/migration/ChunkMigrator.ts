import { getPlainSchema } from '../../engine/api/loadSide';
import type { Assignment, PayloadAddress } from '../../engine/api/types';
import { isSchemaEmpty } from '../../engine/diff/compareSchemas';
import { compactJson } from '../../engine/json/display/layOutJson';
import { inspectPayload } from '../../engine/json/parsing/inspectPayload';
import type { PayloadInspection } from '../../engine/json/types';
import { describeParseError } from '../../engine/patch/applyPatch';
import type { Replayer } from '../../engine/replay/createReplayer';
import type { ScanRecord, ScanSkip } from '../../formats/scan/types';
import {
  addBlockedGroup,
  addMappingCount,
  createMigrationTally,
  type MigrationBlock,
  type MigrationTally,
  type OutputKind,
} from '../../models/fileMigration';
import { addSkippedItem } from '../../models/skippedItems';
import { encodeUtf8 } from '../../models/utf8';
import { applyEncodedPatch, type EncodedPatch } from '../applyEncodedPatch';
import type { PreparedSchemaPair } from '../defineSchemaTask';
import { isReplayChecked } from '../isReplayChecked';
import { migrateLine } from './migrateLine';

export type MigratedChunk = { tally: MigrationTally; outputs: Record<OutputKind, Uint8Array> };

type InspectedPayload = PayloadAddress & { inspection: PayloadInspection };

/** The members of a line of the `unchanged` file that say why. See docs/recipes.md. */
type ListedReason = { reason: string; step?: number; pointer?: string; message?: string };

function describeBlock(block: MigrationBlock | null): ListedReason {
  if (block === null) {
    return { reason: 'unaffected' };
  }
  const step = block.stepIndex === null ? undefined : block.stepIndex + 1;
  return block.status === 'undecided'
    ? { reason: block.status, step, pointer: block.pointer, message: block.reason }
    : { reason: block.status, step, message: block.message };
}

function encodeLines(lines: string[]): Uint8Array {
  return encodeUtf8(lines.length === 0 ? '' : `${lines.join('\n')}\n`);
}

/** Runs a recipe on the records of one chunk, and checks each result against the candidate. */
export class ChunkMigrator {
  private readonly replayer: Replayer;
  private readonly isCandidateEmpty: boolean;
  private readonly recipe: EncodedPatch;
  private readonly assignment: Assignment | undefined;
  private readonly tally = createMigrationTally();
  private readonly lines: Record<OutputKind, string[]> = {
    migrated: [],
    inverses: [],
    unchanged: [],
  };

  constructor(pair: PreparedSchemaPair, recipe: EncodedPatch, assignment: Assignment | null) {
    this.replayer = pair.getReplayer();
    this.isCandidateEmpty = isSchemaEmpty(getPlainSchema(pair.getSide('candidate')));
    this.recipe = recipe;
    this.assignment = assignment ?? undefined;
  }

  addRecord(record: ScanRecord | ScanSkip): void {
    if ('reason' in record) {
      return this.skipRecord(record);
    }
    const { name, text, position, exchange } = record;
    const inspection = inspectPayload(text);
    if (inspection.parseError !== null) {
      const detail = describeParseError('payload', inspection.parseError);
      return this.skipRecord({ name, position, reason: 'malformed', detail });
    }
    this.addPayload(record, { inspection, exchange, assignment: this.assignment });
  }

  getResult(): MigratedChunk {
    const { migrated, inverses, unchanged } = this.lines;
    return {
      tally: this.tally,
      outputs: {
        migrated: encodeLines(migrated),
        inverses: encodeLines(inverses),
        unchanged: encodeLines(unchanged),
      },
    };
  }

  private addPayload(record: ScanRecord, payload: InspectedPayload): void {
    const { tally, lines } = this;
    const { text } = record;
    const originalLine = text.includes('\n') || text.includes('\r') ? compactJson(text) : text;
    const { line, inverseLine, block, discardedCount, mappingTargets } = migrateLine(
      originalLine,
      applyEncodedPatch(this.replayer, this.recipe, originalLine, payload),
    );
    lines.migrated.push(line);
    lines.inverses.push(inverseLine);
    if (line === originalLine) {
      tally.counts[block?.status ?? 'unaffected']++;
      this.listRecord(record, true, describeBlock(block));
    } else {
      tally.counts.migrated++;
    }
    if (block !== null) {
      addBlockedGroup(tally, { block, firstName: record.name, count: 1 });
    }
    tally.counts.discarded += discardedCount;
    for (const { key, isPresent, mapped } of mappingTargets) {
      addMappingCount(tally, { key, isPresent, count: mapped.count });
    }
    this.checkLine(originalLine, line, payload);
  }

  private checkLine(originalLine: string, line: string, payload: InspectedPayload): void {
    const { replayer } = this;
    const { counts } = this.tally;
    const { inspection } = payload;
    const isChanged = line !== originalLine;
    const replay = replayer.replayPayload(line, isChanged ? undefined : inspection, payload);
    if (this.isCandidateEmpty || !isReplayChecked(replayer, replay)) {
      counts.unchecked++;
    } else if (!replay.candidateValid) {
      counts.failing++;
      if (isChanged && replayer.replayPayload(originalLine, inspection, payload).candidateValid) {
        counts.newlyFailing++;
      }
    }
  }

  private skipRecord(skip: ScanSkip): void {
    const { name, reason, detail } = skip;
    addSkippedItem(this.tally.skipGroups, { name, reason, detail });
    this.listRecord(skip, false, { reason, message: detail });
  }

  private listRecord(
    { name, position }: ScanRecord | ScanSkip,
    isInOutput: boolean,
    reason: ListedReason,
  ): void {
    const entry = { [position.unit]: position.number, name, isInOutput, ...reason };
    this.lines.unchanged.push(JSON.stringify(entry));
  }
}
