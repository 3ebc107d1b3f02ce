import type { RecordPosition, RecordUnit, ScanSummary } from '../../models/scan';
import { type ChunkTally, MAX_POSITIONS, type TalliedExample } from '../../models/scanTally';
import type { SchemaPairReference } from '../../models/schema';
import { addSkipGroup, type SkipGroup } from '../../models/skippedItems';
import { CauseList } from './CauseList';
import { FindingsCollector } from './FindingsCollector';

type ScanHeader = SchemaPairReference &
  Pick<ScanSummary, 'id' | 'fileName' | 'sizeBytes' | 'startedAt'>;

function appendPositions(positions: RecordPosition[], later: RecordPosition[]): RecordPosition[] {
  return positions.concat(later).slice(0, MAX_POSITIONS);
}

/** Merges the tallies of a file's chunks. In file order, the result is that of one large chunk. */
export class ScanCollector {
  readonly causeList = new CauseList();

  private readonly header: ScanHeader;
  private readonly findings = new FindingsCollector();
  private readonly skipGroups: SkipGroup[] = [];
  private parseErrorPositions: RecordPosition[] = [];
  private unmatchedPositions: RecordPosition[] = [];
  private recordUnit: RecordUnit = 'line';
  private readBytes = 0;

  constructor(header: ScanHeader) {
    this.header = header;
  }

  /** `newKeys` and the result are those of `CauseList.addTally`. */
  addTally(tally: ChunkTally, readBytes: number, newKeys: Set<string>): TalliedExample[] {
    this.readBytes = readBytes;
    this.recordUnit = tally.recordUnit ?? this.recordUnit;
    tally.resultGroups.forEach(({ result, count }) => this.findings.addResults(result, count));
    tally.skipGroups.forEach(group => addSkipGroup(this.skipGroups, group));
    this.parseErrorPositions = appendPositions(this.parseErrorPositions, tally.parseErrorPositions);
    this.unmatchedPositions = appendPositions(this.unmatchedPositions, tally.unmatchedPositions);
    return this.causeList.addTally(tally, newKeys);
  }

  createSummary(completeness: ScanSummary['completeness'], finishedAt: string): ScanSummary {
    const { readBytes, recordUnit, parseErrorPositions, unmatchedPositions } = this;
    return {
      ...this.header,
      ...this.findings.getFindings(),
      readBytes,
      recordUnit,
      finishedAt,
      completeness,
      skipGroups: this.skipGroups.map(group => ({ ...group })),
      parseErrorPositions,
      unmatchedPositions,
      causes: this.causeList.listCauses(),
      hasOmittedCauses: this.causeList.hasOmittedCauses,
    };
  }
}
