import type { JsonValue } from '../../json/types';
import { isComposite } from '../../json/values/isComposite';
import type { SchemaNode } from '../../schema/document/SchemaNode';
import type { Constraint } from './types';

const MIN_CONTAINER_COST = 2;
const VALIDATED_CHARACTERS_PER_STEP = 1000;

export class BudgetExceededError extends Error {}

/** The state of one search. Steps, not time, bound it, so its result is the same on any device. */
export class Search {
  stepCount = 0;
  /** The subschemas whose instances are being generated, so that recursion ends. */
  readonly activeNodes = new Set<SchemaNode>();
  readonly textsByPattern = new Map<string, string | null>();

  /** The number of steps for validating an object or an array. */
  private containerCost = MIN_CONTAINER_COST;

  constructor(private readonly maxStepCount: number) {}

  /** Announces a large container, which makes each later validation cost more steps. */
  recordContainerSize(textLength: number): void {
    this.containerCost = Math.max(this.containerCost, textLength / VALIDATED_CHARACTERS_PER_STEP);
  }

  /** Call it before allocating, so that the budget bounds the size of a value too. */
  spendSteps(stepCount: number): void {
    this.stepCount += stepCount;
    if (this.stepCount > this.maxStepCount) {
      this.stepCount = this.maxStepCount;
      throw new BudgetExceededError(`The search exceeded maxStepCount ${this.maxStepCount}`);
    }
  }

  passesConstraint({ evaluator, node }: Constraint, instance: JsonValue): boolean {
    this.spendSteps(isComposite(instance) ? this.containerCost : 1);
    return evaluator.isValid(node, instance);
  }

  passesConstraints(constraints: Constraint[], instance: JsonValue): boolean {
    return constraints.every(constraint => this.passesConstraint(constraint, instance));
  }
}
