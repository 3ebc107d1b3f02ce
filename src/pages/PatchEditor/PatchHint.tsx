import type { ReactElement } from 'react';
import { Banner } from '../../Components/Banner';
import { VALUE_PLACEHOLDER } from '../../engine/draftPatch/formatDraft';
import type { Fix } from '../../engine/draftPatch/types';
import type { PatchSetup } from '../../store/patches/types';

const EMPTY_PATCH = /^[\s[\]]*$/;
const WILDCARD_TOKEN = /\/\*["/]/;

const DRAFT_MESSAGES: Record<Fix['op'], string> = {
  add: 'It adds the value that the schema declares.',
  remove: 'It removes what the schema does not allow.',
  replace: 'It sets a value that the schema accepts.',
  move: 'The schema change looks like a rename.',
};

type PatchHintProps = {
  text: string;
  setup: PatchSetup;
  onRevealPlaceholder(offset: number): void;
};

/** The one thing that the user should know or do next, if there is one. */
export function PatchHint({
  text,
  setup,
  onRevealPlaceholder,
}: PatchHintProps): ReactElement | null {
  if (EMPTY_PATCH.test(text)) {
    return (
      <Banner
        tone="neutral"
        icon="flask-outline"
        title="Write a JSON Patch (RFC 6902)."
        message="Start with an operation above. Nothing changes until you apply its dry run."
      />
    );
  }
  const placeholderPrefix = '"value": ';
  const prefixOffset = text.indexOf(placeholderPrefix + VALUE_PLACEHOLDER);
  if (prefixOffset !== -1) {
    const offset = prefixOffset + placeholderPrefix.length;
    return (
      <Banner
        tone="warning"
        icon="pencil-outline"
        title={`Replace ${VALUE_PLACEHOLDER} with a value.`}
        message="The schema does not suggest one."
        action={{ label: 'Show', onPress: () => onRevealPlaceholder(offset) }}
      />
    );
  }
  if (!setup.expandsWildcards && WILDCARD_TOKEN.test(text)) {
    return (
      <Banner
        tone="warning"
        icon="asterisk"
        title="Wildcards are off."
        message="Turn them on below if * should mean the items of an array."
      />
    );
  }
  if (text.includes('"onlyIfFails"')) {
    return (
      <Banner
        tone="info"
        icon="filter-outline"
        title="Valid items stay as they are."
        message="“onlyIfFails” limits an operation to the items that fail that keyword of the candidate."
      />
    );
  }
  if (setup.draftedOp !== null) {
    const message = DRAFT_MESSAGES[setup.draftedOp];
    return <Banner tone="info" icon="auto-fix" title="Check this draft." message={message} />;
  }
  return null;
}
