import { mapSides, mergeNames, type Sides } from '../../schema/comparison/sides';
import type { Operation } from '../types';
import type { Finding, OperationChange } from './changes';
import { createSecuritySubject } from './compareSecurity';
import type { SecurityScheme } from './securitySchemes';

type Rule = Pick<Finding, 'severity' | 'message' | 'consequence'>;

const CREDENTIAL_MESSAGES = new Map([
  ['type', 'Needs another kind of credentials'],
  ['scheme', 'Needs another kind of credentials'],
  ['in', 'The key moves to another part of the request'],
  ['name', 'The key is sent under another name'],
]);

const NOUNS = new Map([
  ['flows', 'OAuth flow'],
  ['scopes', 'Scope'],
  ['bearerFormat', 'Token format'],
]);

function getRule(keyword: string, { baseline, candidate }: Sides<string | null>): Rule {
  if (keyword === 'type' && candidate === null) {
    const consequence = 'Operations still ask for it, but nothing says how clients must send it.';
    return { severity: 'review', message: 'No longer defined', consequence };
  }
  const credentialMessage = CREDENTIAL_MESSAGES.get(keyword);
  if (credentialMessage !== undefined) {
    const consequence = 'Clients that authenticate as they do today will be rejected.';
    return { severity: 'breaking', message: credentialMessage, consequence };
  }
  const noun = NOUNS.get(keyword) ?? 'Sign-in address';
  if (baseline === null) {
    const consequence = 'Existing clients keep working.';
    return { severity: 'safe', message: `${noun} added`, consequence };
  }
  if (keyword === 'flows') {
    const consequence = 'Clients that get their token this way can no longer sign in.';
    return { severity: 'breaking', message: `${noun} removed`, consequence };
  }
  return {
    severity: 'review',
    message: `${noun} ${candidate === null ? 'removed' : 'changed'}`,
    consequence: 'Check that existing clients can still get a token that is accepted.',
  };
}

function compareSettings(schemes: Sides<SecurityScheme>): Finding[] {
  const readSetting = (name: string): Sides<string | null> =>
    mapSides(schemes, ({ settings }) => settings.get(name) ?? null);
  const hasChanged = (name: string): boolean =>
    schemes.baseline.settings.get(name) !== schemes.candidate.settings.get(name);
  // The other settings follow from the type, and the addresses of a flow from the flow.
  const names = hasChanged('type')
    ? ['type']
    : mergeNames(mapSides(schemes, ({ settings }) => Array.from(settings.keys())));
  return names.filter(hasChanged).flatMap(name => {
    const [keyword, key] = name.split(' ');
    if (keyword.endsWith('Url') && hasChanged(`flows ${key}`)) {
      return [];
    }
    const values = readSetting(name);
    const texts = { beforeText: values.baseline, afterText: values.candidate };
    return { ...getRule(keyword, values), ...texts, direction: null, keyword, key };
  });
}

/** Lists each change of a scheme once for every operation that uses it in both versions. */
export function compareSecuritySchemes(
  { baseline, candidate }: Sides<SecurityScheme | null>,
  operationPairs: Sides<Operation | null>[],
): OperationChange[] {
  if (baseline === null) {
    return [];
  }
  const schemes = {
    baseline,
    candidate: candidate ?? { ...baseline, pointer: '', settings: new Map() },
  };
  const findings = compareSettings(schemes);
  if (findings.length === 0) {
    return [];
  }
  const subject = {
    ...createSecuritySubject(schemes),
    pointer: (candidate ?? baseline).pointer,
    field: schemes.candidate.name,
  };
  const operationIndexes = operationPairs.flatMap((pair, index) => {
    const isUsed = mapSides(pair, (operation, side) =>
      operation?.security.alternatives.some(scopes => Object.hasOwn(scopes, schemes[side].name)),
    );
    return isUsed.baseline && isUsed.candidate ? [index] : [];
  });
  return findings.flatMap((finding): OperationChange[] => {
    if (operationIndexes.length > 0 || candidate === null) {
      return operationIndexes.map(operationIndex => ({ operationIndex, subject, finding }));
    }
    const unusedFinding: Finding = {
      ...finding,
      severity: finding.severity === 'safe' ? 'safe' : 'review',
      consequence: 'No operation asks for this scheme in both versions. Clients may still use it.',
    };
    return [{ operationIndex: null, subject, finding: unusedFinding }];
  });
}
