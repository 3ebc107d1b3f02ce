import type { StepProblem } from '../../../engine/recipe/findStepProblem';
import type { RecipeStep } from '../../../engine/recipe/types';
import type { StepFields, StepInput } from '../../../store/recipes/fieldQueries';
import type { Query } from '../../shared/queries/useQuery';
import type { StepKind } from '../recipe/describeStep';

export type StepOfKind<Kind extends StepKind> = Extract<RecipeStep, { kind: Kind }>;

/** What the form of a step reads besides the step. */
export type FormContext = {
  /** Null until the project's revision has been read. */
  input: StepInput | null;
  fields: Query<StepFields>;
  /** False for a new step until its field is chosen. In a stored step, `''` is the whole payload. */
  hasField: boolean;
  getError(member: StepProblem['member']): string | null;
};

export type StepFormProps<Kind extends StepKind = StepKind> = {
  step: StepOfKind<Kind>;
  context: FormContext;
  onChange(step: RecipeStep): void;
};
