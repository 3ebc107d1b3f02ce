import type { ReactElement } from 'react';
import { Banner } from '../../../Components/feedback/Banner';
import { useAppDispatch } from '../../../store/hooks';
import { updatePatchSetup } from '../../../store/state/patchesSlice';

const EMPTY_PATCH = /^[\s[\]]*$/;
const WILDCARD_TOKEN = /\/\*["/]/;

type PatchHintProps = { text: string; expandsWildcards: boolean };

/** The one thing that the user should know or do next, if there is one. */
export function PatchHint({ text, expandsWildcards }: PatchHintProps): ReactElement | null {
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
  if (!expandsWildcards && WILDCARD_TOKEN.test(text)) {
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
  return null;
}
