import type { JsonValue } from '../json/types';
import type { ExampleNode, NodeEdit } from './ExampleNode';
import type { Reducing } from './types';

/** A replay of a tiny value still routes it and reports its errors. */
const STEPS_PER_TRIAL = 50;

type EditGetter = (node: ExampleNode) => NodeEdit;

/** Edits an example, and keeps an edit only if a replay still gives the same failure. */
export class Reduction {
  private phaseIndex = -1;
  private stepCount = 0;
  private maxStepCount = 0;

  constructor(
    readonly root: ExampleNode,
    private readonly keepsFailure: (instance: JsonValue) => boolean,
    private readonly stepsPerPhase: number,
  ) {}

  /** Each phase has its own steps, so that a long removal leaves enough for the placeholders. */
  startPhase(): void {
    this.phaseIndex++;
    this.maxStepCount = this.stepCount + this.stepsPerPhase;
  }

  spendSteps(stepCount: number): void {
    this.stepCount += stepCount;
  }

  hasSteps(): boolean {
    return this.stepCount < this.maxStepCount;
  }

  /** Edits all of `nodes` or none. */
  *tryEdits(nodes: ExampleNode[], getEdit: EditGetter): Reducing<boolean> {
    const previousEdits = nodes.map(node => node.edit);
    nodes.forEach(node => node.setEdit(getEdit(node)));
    const { value, size } = this.root.buildValue();
    this.spendSteps(STEPS_PER_TRIAL + size);
    const isKept = this.keepsFailure(value);
    if (!isKept) {
      nodes.forEach((node, index) => node.setEdit(previousEdits[index]));
    }
    yield { phaseIndex: this.phaseIndex, stepCount: this.stepCount };
    return isKept;
  }

  /** Edits as many of `nodes` as it can, by halving each group that fails. Returns the others. */
  *applyEdits(
    nodes: ExampleNode[],
    getEdit: EditGetter,
    maxFailureCount = Infinity,
  ): Reducing<ExampleNode[]> {
    const groups = nodes.length === 0 ? [] : [nodes];
    const uneditedGroups: ExampleNode[][] = [];
    let failureCount = 0;
    for (let index = 0; index < groups.length; index++) {
      const group = groups[index];
      const canTry = this.hasSteps() && failureCount < maxFailureCount;
      if (canTry && (yield* this.tryEdits(group, getEdit))) {
        continue;
      }
      failureCount++;
      if (canTry && group.length > 1) {
        const middle = group.length >> 1;
        groups.push(group.slice(0, middle), group.slice(middle));
      } else {
        uneditedGroups.push(group);
      }
    }
    return uneditedGroups.flat();
  }
}
