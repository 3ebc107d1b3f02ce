import type { Assignment, PayloadAddress } from '../../engine/api/types';
import { getOrInsert } from '../../engine/collections';
import { parseJson } from '../../engine/json/parsing/parseJson';
import type { JsonValue } from '../../engine/json/types';
import {
  PARSE_ERROR_REPLAY,
  type Replayer,
  STABLE_REPLAY,
} from '../../engine/replay/createReplayer';
import { isRouteRemoved } from '../../engine/replay/SchemaSelection';
import type { PayloadReplay } from '../../engine/replay/types';
import type { Role } from '../../engine/schema/types';
import type { ScanRecord, ScanSkip } from '../../formats/scan/types';
import type { RecordPosition } from '../../models/scan';
import {
  type ChunkTally,
  encodeRoute,
  type KnownCause,
  type ResultGroup,
  MAX_POSITIONS,
} from '../../models/scanTally';
import { addSkippedItem } from '../../models/skippedItems';
import { encodeUtf8 } from '../../models/utf8';
import type { PreparedSchemaPair } from '../defineSchemaTask';
import {
  attributeReplay,
  type Attribution,
  findReplayCauses,
  getReplayRole,
  NO_ATTRIBUTION,
} from '../replay/explainReplay';
import { CauseCounter } from './CauseCounter';

function getPosition({ name, position }: ScanRecord): RecordPosition {
  return { number: position.number, name };
}

function addPosition(positions: RecordPosition[], record: ScanRecord): void {
  if (positions.length < MAX_POSITIONS) {
    positions.push(getPosition(record));
  }
}

/** Replays the records of one chunk, and keeps only their counts. */
export class ChunkCounter {
  private readonly pair: PreparedSchemaPair;
  private readonly replayer: Replayer;
  private readonly fileAddress: PayloadAddress;
  private readonly causeCounter: CauseCounter;
  private readonly groupsByKey = new Map<string, ResultGroup>();
  private readonly skipGroups: ChunkTally['skipGroups'] = [];
  private readonly parseErrorPositions: RecordPosition[] = [];
  private readonly unmatchedPositions: RecordPosition[] = [];
  /** Most records of a plain schema are in this group, which needs no lookup. */
  private readonly stableGroup = this.getGroup(STABLE_REPLAY, 'incoming', NO_ATTRIBUTION);
  private recordUnit: ChunkTally['recordUnit'] = null;

  constructor(pair: PreparedSchemaPair, assignment: Assignment | null, knownCauses: KnownCause[]) {
    this.pair = pair;
    this.replayer = pair.getReplayer();
    this.fileAddress = assignment === null ? {} : { assignment };
    this.causeCounter = new CauseCounter(knownCauses);
  }

  addRecord(record: ScanRecord | ScanSkip): void {
    this.recordUnit = record.position.unit;
    if ('reason' in record) {
      const { name, reason, detail } = record;
      addSkippedItem(this.skipGroups, { name, reason, ...(detail !== undefined && { detail }) });
      return;
    }
    const parsed = parseJson(record.text);
    if (parsed.ok) {
      this.addInstance(record, parsed.value);
    } else {
      addPosition(this.parseErrorPositions, record);
      this.getGroup(PARSE_ERROR_REPLAY, 'incoming', NO_ATTRIBUTION).count++;
    }
  }

  getTally(): ChunkTally {
    const { recordUnit, skipGroups, parseErrorPositions, unmatchedPositions } = this;
    return {
      ...this.causeCounter.getTally(),
      recordUnit,
      resultGroups: Array.from(this.groupsByKey.values()),
      skipGroups,
      parseErrorPositions,
      unmatchedPositions,
    };
  }

  private addInstance(record: ScanRecord, instance: JsonValue): void {
    const { exchange } = record;
    const address = exchange === undefined ? this.fileAddress : { ...this.fileAddress, exchange };
    const replay = this.replayer.replayInstance(instance, address);
    const role = getReplayRole(this.pair, replay);
    if (replay === STABLE_REPLAY && role === 'incoming') {
      this.stableGroup.count++;
      return;
    }
    // No finding depends on the rows that an incoming payload carries or is recovered by.
    const needsRows = replay.newErrorCount > 0 || role !== 'incoming';
    const attribution = needsRows
      ? attributeReplay(this.pair, instance, address, replay)
      : NO_ATTRIBUTION;
    this.getGroup(replay, role, attribution).count++;
    if (replay.verdict === 'unmatched') {
      addPosition(this.unmatchedPositions, record);
    } else if (replay.newErrorCount > 0) {
      this.causeCounter.addPayload({
        role,
        isRouteRemoved: isRouteRemoved(replay.route),
        causes: findReplayCauses(instance, replay),
        exceedsCauseLimit: replay.exceedsCauseLimit,
        createExample: () => ({
          position: getPosition(record),
          address,
          bytes: encodeUtf8(record.text),
        }),
      });
    }
  }

  private getGroup(replay: PayloadReplay, role: Role, attribution: Attribution): ResultGroup {
    const { verdict, route = null } = replay;
    const { entryIndexes, carriedIndexes, isAttributed } = attribution;
    const hasNewErrors = replay.newErrorCount > 0;
    const rowKey = `${isAttributed} ${entryIndexes.join()} ${carriedIndexes.join()}`;
    const key = `${verdict} ${role} ${hasNewErrors} ${rowKey} ${route && encodeRoute(route)}`;
    return getOrInsert(this.groupsByKey, key, () => ({
      result: { ...attribution, verdict, role, route, hasNewErrors },
      count: 0,
    }));
  }
}
