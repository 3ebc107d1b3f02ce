import { type Event, parseEvents, YAMLException } from 'js-yaml';
import { MAX_NESTING_DEPTH } from '../../engine/limits';
import { findYamlCause } from './findYamlCause';
import { createYamlError, type YamlSection } from './YamlSection';

function formatReason(reason: string): string {
  return reason.includes('maxDepth')
    ? `Nesting is deeper than ${MAX_NESTING_DEPTH} levels`
    : reason[0].toUpperCase() + reason.slice(1);
}

/** Throws FormatError for a syntax error. */
export function parseYamlEvents(section: YamlSection): Event[] {
  try {
    // The library also counts the innermost scalar, and a first try to read the root as a key.
    return parseEvents(section.text, { maxDepth: MAX_NESTING_DEPTH + 2 });
  } catch (error) {
    if (!(error instanceof YAMLException)) {
      throw error;
    }
    const offset = error.mark?.position ?? 0;
    const cause = findYamlCause(section.text, offset);
    throw createYamlError(section, cause ?? { offset, message: formatReason(error.reason) });
  }
}
