import type { KeywordHazard } from '../../../store/state/schemaImportTypes';

export function describeHazard(hazard: KeywordHazard): string {
  switch (hazard.kind) {
    case 'misspelled':
      return `Did its author mean “${hazard.suggestion}”?`;
    case 'otherDraft':
      return 'It is a rule in another draft, so some validators enforce it.';
    case 'enforcedElsewhere':
      return 'Other validators enforce it, so verdicts could differ from theirs.';
  }
}
