import type { ReactElement } from 'react';
import { Banner } from '../../Components/Banner';
import { VALUE_PLACEHOLDER } from '../../engine/draftPatch/formatDraft';
import type { Fix } from '../../engine/draftPatch/types';
import { useAppDispatch } from '../../store/hooks';
import { updatePatchSetup } from '../../store/patches/patchesSlice';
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
  const dispatch = useAppDispatch();
  if (EMPTY_PATCH.test(text)) {
    return (
      <Banner
        tone="neutral"
        icon="flask-outline"
        title="Tap an operation, or write a JSON Patch."
        message="A dry run shows its effect before anything changes."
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
  const hasWildcard = WILDCARD_TOKEN.test(text);
  const hasCondition = text.includes('"onlyIfFails"');
  if (!setup.expandsWildcards && (hasWildcard || hasCondition)) {
    return (
      <Banner
        tone="warning"
        icon="asterisk"
        title="Wildcards are off."
        message={hasWildcard ? 'This patch has a * in a path.' : '“onlyIfFails” needs them.'}
        action={{
          label: 'Turn on',
          onPress: () => dispatch(updatePatchSetup({ expandsWildcards: true })),
        }}
      />
    );
  }
  if (hasCondition) {
    return (
      <Banner
        tone="info"
        icon="filter-outline"
        title="Valid values stay as they are."
        message="“onlyIfFails” selects those that fail that keyword."
      />
    );
  }
  if (setup.draftedOp !== null) {
    const message = DRAFT_MESSAGES[setup.draftedOp];
    return <Banner tone="info" icon="auto-fix" title="Check this draft." message={message} />;
  }
  return null;
}
