import { reserveUniqueName } from '../../engine/bundle/assignDefinitionNames';
import { listSegmentsFromEnd } from '../../engine/bundle/fileNames';
import { parsePointer } from '../../engine/pointer/parsePointer';
import type { ReferenceTarget } from './createReferenceResolver';

/** `segments` run from the target to the top directory. Its name has the first `usedCount`. */
type NameCandidate = { segments: string[]; usedCount: number };

const FILE_EXTENSION = /(?:\.schema)?\.\w+$/;

/** Segments that say where a component is kept, and not what it is. */
const STRUCTURAL_SEGMENT = /^(?:|_?index|components|schemas?|definitions|\$defs|properties)$/;

function createCandidate({ file, fragment }: ReferenceTarget): NameCandidate {
  const [baseName = '', ...directories] = listSegmentsFromEnd(file.name);
  const tokens = (parsePointer(fragment) ?? [fragment]).reverse();
  const isNamingSegment = (segment: string): boolean => !STRUCTURAL_SEGMENT.test(segment);
  // A property's name needs that of its schema: `Customer.id`.
  const propertyTokens = tokens.slice(0, tokens.lastIndexOf('properties') + 1);
  return {
    segments: [...tokens, baseName.replace(FILE_EXTENSION, ''), ...directories].filter(
      isNamingSegment,
    ),
    usedCount: propertyTokens.filter(isNamingSegment).length + 1,
  };
}

/** OpenAPI allows only these characters in the name of a component. */
function formatName({ segments, usedCount }: NameCandidate): string {
  const name = segments.slice(0, usedCount).reverse().join('.');
  return name.replace(/[^\w.-]+/g, '_') || 'Schema';
}

function listClashing(candidates: NameCandidate[], reservedNames: string[]): NameCandidate[] {
  const counts = new Map<string, number>();
  for (const name of reservedNames.concat(candidates.map(formatName))) {
    counts.set(name, (counts.get(name) ?? 0) + 1);
  }
  return candidates.filter(candidate => counts.get(formatName(candidate)) !== 1);
}

/**
 * Names each target after its member or its file, such as `Customer`. Targets whose names clash all
 * gain their file or directory, as in `billing.Address`, so that no name depends on their order.
 */
export function assignComponentNames(
  targets: ReferenceTarget[],
  reservedNames: string[],
): string[] {
  const candidates = targets.map(createCandidate);
  let extendable: NameCandidate[];
  do {
    extendable = listClashing(candidates, reservedNames).filter(
      ({ segments, usedCount }) => usedCount < segments.length,
    );
    extendable.forEach(candidate => candidate.usedCount++);
  } while (extendable.length > 0);

  const usedNames = new Set(reservedNames);
  return candidates.map(candidate => reserveUniqueName(usedNames, formatName(candidate)));
}
