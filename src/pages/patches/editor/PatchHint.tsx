import type { ReactElement } from 'react';
import { Banner } from '../../../Components/feedback/Banner';
import { VALUE_PLACEHOLDER } from '../../../engine/draftPatch/formatDraft';
import { useAppDispatch } from '../../../store/hooks';
import { updatePatchSetup } from '../../../store/state/patchesSlice';
import type { PatchSetup } from '../../../store/state/patchTypes';
import { describeFix } from './describeFix';

const EMPTY_PATCH = /^[\s[\]]*$/;
const WILDCARD_TOKEN = /\/\*["/]/;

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
  const fixDescription = setup.draftedFix && describeFix(setup.draftedFix);
  const placeholderPrefix = '"value": ';
  const prefixOffset = text.indexOf(placeholderPrefix + VALUE_PLACEHOLDER);
  if (prefixOffset !== -1) {
    const offset = prefixOffset + placeholderPrefix.length;
    return (
      <Banner
        tone="warning"
        icon="pencil-outline"
        title={`Replace ${VALUE_PLACEHOLDER} with a value.`}
        message={fixDescription ?? 'A draft does not guess one.'}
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
        message="This patch has a * in a path."
        action={{
          label: 'Turn on',
          onPress: () => dispatch(updatePatchSetup({ expandsWildcards: true })),
        }}
      />
    );
  }
  if (fixDescription !== null) {
    return (
      <Banner tone="info" icon="auto-fix" title="Check this draft." message={fixDescription} />
    );
  }
  if (text.includes('"onlyIfFails"')) {
    return (
      <Banner
        tone="info"
        icon="filter-outline"
        title="Valid values stay as they are."
        message="“onlyIfFails” selects those that fail that keyword."
      />
    );
  }
  return null;
}
