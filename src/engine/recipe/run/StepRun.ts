import { getOrInsert } from '../../collections';
import { addDiscardedValue, createLocatedValue } from '../../patch/discardedValues';
import { getNodeText, type SourceDocument } from '../../patch/sourceTree';
import type { DiscardedValues, Operation } from '../../patch/types';
import { formatPointer } from '../../pointer/formatPointer';
import { findPairedMatch, type Match } from '../../wildcards/listMatches';
import type { MappingTarget, StepExample, StepOutcome, UndecidedValue } from '../types';

/** What the steps of one recipe have found in one payload. */
export type RecipeLog = {
  steps: StepOutcome[];
  undecided: UndecidedValue[];
  discarded: DiscardedValues;
  mappingTargets: MappingTarget[];
};

const MAX_UNDECIDED_VALUES_PER_STEP = 20;

/** The execution of one step on one document. */
export class StepRun {
  private readonly outcome: StepOutcome = {
    changedCount: 0,
    undecidedCount: 0,
    example: null,
    discardedExample: null,
  };
  private readonly targetsByValueKey = new Map<string, MappingTarget>();
  private readonly stepIndex: number;
  private readonly log: RecipeLog;
  readonly document: SourceDocument;
  readonly apply: (operation: Operation) => void;

  /** Adds the outcome of the next step to `log`. */
  constructor(document: SourceDocument, apply: (operation: Operation) => void, log: RecipeLog) {
    this.document = document;
    this.apply = apply;
    this.log = log;
    this.stepIndex = log.steps.push(this.outcome) - 1;
  }

  /** Counts one change, which `edit` makes by turning `sources` into `destinations`. */
  applyChange(sources: Match[], destinations: Match[], edit: () => void): void {
    if (this.outcome.changedCount++ > 0) {
      edit();
      return;
    }
    const readValues = (matches: Match[]): StepExample['before'] =>
      matches.flatMap(({ tokens }) => {
        const { node } = findPairedMatch(this.document.root, tokens, []);
        return node ? [createLocatedValue(formatPointer(tokens), getNodeText(node))] : [];
      });
    const before = readValues(sources);
    edit();
    this.outcome.example = { before, after: readValues(destinations) };
  }

  reportDiscarded({ tokens }: Match, valueText: string): void {
    const pointer = formatPointer(tokens);
    this.outcome.discardedExample ??= createLocatedValue(pointer, valueText);
    addDiscardedValue(this.log.discarded, pointer, valueText);
  }

  /** Records that the payload keeps a value that the step maps others onto. */
  reportPresentTarget(valueKey: string): void {
    this.getMappingTarget(valueKey).isPresent = true;
  }

  /** Records that `valueText` becomes the value with `valueKey`. */
  reportMapped({ tokens }: Match, valueText: string, valueKey: string): void {
    addDiscardedValue(this.getMappingTarget(valueKey).mapped, formatPointer(tokens), valueText);
  }

  reportUndecided({ tokens, node }: Match, reason: string): void {
    if (this.outcome.undecidedCount++ < MAX_UNDECIDED_VALUES_PER_STEP) {
      const pointer = formatPointer(tokens);
      const valueText = node ? createLocatedValue(pointer, getNodeText(node)).valueText : null;
      this.log.undecided.push({ stepIndex: this.stepIndex, pointer, valueText, reason });
    }
  }

  private getMappingTarget(valueKey: string): MappingTarget {
    return getOrInsert(this.targetsByValueKey, valueKey, () => {
      const key = `${this.stepIndex} ${valueKey}`;
      const target = { key, isPresent: false, mapped: { count: 0, examples: [] } };
      this.log.mappingTargets.push(target);
      return target;
    });
  }
}
