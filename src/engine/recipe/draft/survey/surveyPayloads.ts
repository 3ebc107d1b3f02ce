import { getOrInsert } from '../../../collections';
import { getParentPointer } from '../../../pointer/splitPointer';
import type { SchemaNode } from '../../../schema/document/SchemaNode';
import { listPossibleSchemasAt } from '../../../schema/query/childSchemas';
import { getTextBeforeStep } from '../../applyRecipe';
import type { FieldPointer, RecipeStep } from '../../types';
import { findOriginalField, getScopeKey } from '../stepFields';
import type {
  DraftFocus,
  DraftPayload,
  Finding,
  ObjectFinding,
  Survey,
  SurveyRequest,
  ValueFinding,
} from '../types';
import { createFailureLister, type Failure } from './createFailureLister';
import {
  createObjectFinding,
  readObjectSchemas,
  recordMemberFailure,
  type ObjectSchemas,
} from './objectFindings';
import {
  createValueFinding,
  readValueSchemas,
  recordValueFailure,
  type ValueSchemas,
} from './valueFindings';

/** A recursive schema, or an object that is used as a map, applies one keyword at endless fields. */
const MAX_FIELDS_PER_KEYWORD = 12;
const MAX_FINDING_COUNT = 1000;

export const EMPTY_SURVEY: Survey = { findings: [], keywordFields: [] };

/** Returns `payload` as `steps` leave it, if they skip their undecided values. */
export function applyDecidedSteps(payload: DraftPayload, steps: RecipeStep[]): DraftPayload {
  const { text, routeLabel } = payload;
  return steps.length === 0
    ? payload
    : { ...payload, text: getTextBeforeStep(text, { steps }, steps.length, routeLabel) };
}

function getFindingKey({ kind, field, scope }: Pick<Finding, 'kind' | 'field' | 'scope'>): string {
  return kind + getScopeKey(scope) + field;
}

class Surveyor {
  private readonly steps: RecipeStep[];
  private readonly focus: DraftFocus | null;
  private readonly findings: Map<string, Finding>;
  private readonly keywordFields: Map<string, FieldPointer[]>;
  private readonly valueSchemas = new Map<string, ValueSchemas>();
  private readonly objectSchemas = new Map<string, ObjectSchemas>();

  constructor({ steps, focus, survey }: SurveyRequest) {
    const { findings, keywordFields }: Survey = JSON.parse(JSON.stringify(survey));
    this.steps = steps;
    this.focus = focus;
    this.findings = new Map(findings.map(finding => [getFindingKey(finding), finding]));
    this.keywordFields = new Map(keywordFields);
  }

  getSurvey(): Survey {
    return {
      findings: Array.from(this.findings.values()),
      keywordFields: Array.from(this.keywordFields),
    };
  }

  addFailure(payload: DraftPayload, failure: Failure): void {
    const { scope, error } = failure;
    const isValue = failure.kind === 'value';
    const field = isValue ? failure.field : getParentPointer(failure.field);
    const key = getFindingKey({ kind: isValue ? 'value' : 'object', field, scope });
    if (!this.findings.has(key) && !this.admitField(failure, field)) {
      return;
    }
    const schemaKey = key + error.schemaPointer + error.message;
    const listBaselineNodes = (): SchemaNode[] => this.listBaselineSchemas(payload, field);
    if (failure.kind === 'value') {
      const schemas = getOrInsert(this.valueSchemas, schemaKey, () =>
        readValueSchemas(failure, listBaselineNodes()),
      );
      const finding = getOrInsert(this.findings, key, () => createValueFinding(failure, schemas));
      recordValueFailure(finding as ValueFinding, failure, schemas, this.steps);
    } else {
      const schemas = getOrInsert(this.objectSchemas, schemaKey, () =>
        readObjectSchemas(failure, listBaselineNodes()),
      );
      const finding = getOrInsert(this.findings, key, () => createObjectFinding(failure));
      recordMemberFailure(finding as ObjectFinding, failure, schemas, this.steps);
    }
  }

  private admitField({ scope, error }: Failure, field: FieldPointer): boolean {
    if (this.focus?.fields.some(other => [other, getParentPointer(other)].includes(field))) {
      return true;
    }
    const keywordKey = JSON.stringify([scope.route, error.schemaPointer]);
    const fields = getOrInsert(this.keywordFields, keywordKey, () => []);
    if (!fields.includes(field) && fields.length < MAX_FIELDS_PER_KEYWORD) {
      fields.push(field);
    }
    return fields.includes(field) && this.findings.size < MAX_FINDING_COUNT;
  }

  /** The schemas are compared by location in the payload, whatever their definitions are named. */
  private listBaselineSchemas({ validators }: DraftPayload, field: FieldPointer): SchemaNode[] {
    const pointer = findOriginalField(this.steps, field).replace(/\/\*(?=\/|$)/g, '/0');
    const document = validators.baseline?.compiler.document;
    return document ? listPossibleSchemasAt(document, pointer) : [];
  }
}

/** Returns the request's survey with what still fails in `payloads` after its steps. */
export function surveyPayloads(payloads: DraftPayload[], request: SurveyRequest): Survey {
  const surveyor = new Surveyor(request);
  const listFailures = createFailureLister();
  const route = request.focus?.route;
  for (const payload of payloads) {
    if (route === undefined || route === payload.routeLabel) {
      const failures = listFailures(applyDecidedSteps(payload, request.steps));
      failures.forEach(failure => surveyor.addFailure(payload, failure));
    }
  }
  return surveyor.getSurvey();
}
