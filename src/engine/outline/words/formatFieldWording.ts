import type { FieldWording } from './describeSchema';

/** Returns text such as "number, above 0 · required". */
export function formatFieldWording(wording: FieldWording): string {
  return [
    [wording.typeText, ...wording.constraints].join(', '),
    ...(wording.isRequired ? ['required'] : []),
    ...(wording.isDeprecated ? ['deprecated'] : []),
  ].join(' · ');
}
