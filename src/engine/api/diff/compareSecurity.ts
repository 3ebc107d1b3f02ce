import { mapSides, type Sides } from '../../schema/comparison/sides';
import { clipText } from '../../text/clipText';
import type { Security } from '../types';
import {
  type Finding,
  locateMember,
  type OperationContext,
  type Rule,
  type Subject,
} from './changes';

/** The scopes of each scheme that a client needs together. An empty one needs no credentials. */
type Requirement = Map<string, string[]>;

const MAX_TEXT_LENGTH = 200;

export function createSecuritySubject(sources: Sides<{ pointer: string }>): Subject {
  return {
    ...locateMember(sources, sources),
    category: 'operations',
    field: 'Authentication',
    role: 'incoming',
    location: 'security',
    isCarriedBy: () => true,
  };
}

function listRequirements(
  { alternatives }: Security,
  newNames?: Map<string, string>,
): Requirement[] {
  return (alternatives.length === 0 ? [{}] : alternatives).map(
    (scopesByName: Record<string, string[]>) =>
      new Map(
        Object.keys(scopesByName).map(name => [newNames?.get(name) ?? name, scopesByName[name]]),
      ),
  );
}

function hasSchemes(credentials: Requirement, requirement: Requirement): boolean {
  return Array.from(requirement.keys()).every(name => credentials.has(name));
}

function listMissingScopes(credentials: Requirement, requirement: Requirement): string[] {
  return Array.from(requirement).flatMap(([name, scopes]) =>
    scopes.filter(scope => !credentials.get(name)?.includes(scope)),
  );
}

/** True when a client that has just `credentials` meets one of `requirements`. */
function isAccepted(credentials: Requirement, requirements: Requirement[]): boolean {
  return requirements.some(
    requirement =>
      hasSchemes(credentials, requirement) &&
      listMissingScopes(credentials, requirement).length === 0,
  );
}

function formatSchemeNames(requirement: Requirement): string {
  return Array.from(requirement.keys()).join(' and ');
}

function formatRequirements(requirements: Requirement[]): string | null {
  const texts = requirements.map(requirement =>
    Array.from(requirement, ([name, scopes]) =>
      scopes.length === 0 ? name : `${name} (${scopes.join(', ')})`,
    ).join(' and '),
  );
  const text = texts.map(alternative => alternative || 'none').join(' or ');
  return text === 'none' ? null : clipText(text, MAX_TEXT_LENGTH);
}

function formatRejection(credentials: Requirement, requirements: Requirement[]): string {
  if (credentials.size === 0) {
    return 'Now requires authentication';
  }
  const sameSchemes = requirements.find(requirement => hasSchemes(credentials, requirement));
  if (sameSchemes !== undefined) {
    const scopes = listMissingScopes(credentials, sameSchemes);
    return `Now needs the ${scopes.length === 1 ? 'scope' : 'scopes'} ${scopes.join(', ')}`;
  }
  const moreSchemes = requirements.find(requirement => hasSchemes(requirement, credentials));
  return moreSchemes === undefined
    ? `No longer accepts ${formatSchemeNames(credentials)}`
    : `Now needs ${formatSchemeNames(moreSchemes)} together`;
}

/** Equal requirements have equal texts, whatever the order of their schemes and scopes. */
function encodeRequirement(requirement: Requirement): string {
  const schemes = Array.from(requirement, ([name, scopes]) => [name, ...scopes.slice().sort()]);
  return JSON.stringify(schemes.sort());
}

function listRules({
  baseline,
  candidate,
}: Sides<Requirement[]>): (Rule & Pick<Finding, 'part'>)[] {
  const rejected = baseline.filter(credentials => !isAccepted(credentials, candidate));
  if (rejected.length > 0) {
    return rejected.map(credentials => ({
      part: encodeRequirement(credentials),
      severity: 'breaking',
      direction: null,
      message: clipText(formatRejection(credentials, candidate), MAX_TEXT_LENGTH),
      consequence: 'Clients that authenticate as they do today will be rejected.',
    }));
  }
  const added = candidate.filter(credentials => !isAccepted(credentials, baseline));
  if (added.some(credentials => credentials.size === 0)) {
    const consequence = 'Anyone can call it now. Check that this is intended.';
    const message = 'No longer requires authentication';
    return [{ severity: 'review', direction: null, message, consequence }];
  }
  const isDropped = (credentials: Requirement): boolean =>
    credentials.size > 0 &&
    !isAccepted(
      credentials,
      candidate.filter(({ size }) => size > 0),
    );
  if (baseline.some(isDropped)) {
    return baseline.filter(isDropped).map(credentials => ({
      part: encodeRequirement(credentials),
      severity: 'review',
      direction: null,
      message: clipText(`No longer reads ${formatSchemeNames(credentials)}`, MAX_TEXT_LENGTH),
      consequence: 'Clients that send these credentials may be treated as anonymous.',
    }));
  }
  return added.map(credentials => ({
    part: encodeRequirement(credentials),
    severity: 'safe',
    direction: null,
    message: baseline.some(requirement => hasSchemes(requirement, credentials))
      ? `Needs fewer credentials or scopes with ${formatSchemeNames(credentials)}`
      : `Now also accepts ${formatSchemeNames(credentials)}`,
    consequence: 'Existing clients keep working.',
  }));
}

/** `newNames` maps the baseline's name of each scheme to the candidate's. */
export function compareSecurity(context: OperationContext, newNames: Map<string, string>): void {
  const securities = mapSides(context.operations, ({ security }) => security);
  const requirements = {
    baseline: listRequirements(securities.baseline, newNames),
    candidate: listRequirements(securities.candidate),
  };
  for (const rule of listRules(requirements)) {
    // Without a requirement, `pointer` is the operation, and a global one would be many rows.
    const isRemoved = securities.candidate.pointer === context.operations.candidate.pointer;
    const { pointer } = isRemoved ? securities.baseline : securities.candidate;
    context.addChange(
      { ...createSecuritySubject(securities), pointer },
      {
        ...rule,
        keyword: 'security',
        beforeText: formatRequirements(listRequirements(securities.baseline)),
        afterText: formatRequirements(requirements.candidate),
        wholeValues: mapSides(requirements, list => list.map(encodeRequirement)),
      },
    );
  }
}
