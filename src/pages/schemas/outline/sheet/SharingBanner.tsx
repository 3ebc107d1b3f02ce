import { type ReactElement, useState } from 'react';
import { Banner } from '../../../../Components/feedback/Banner';
import type { EntryAction, SharedDefinition } from '../../../../engine/outline/editing/types';
import { joinWithAnd } from '../../../../engine/text/joinWithAnd';
import { formatCount } from '../../../../models/formatCount';

type SharingBannerProps = {
  definition: SharedDefinition;
  /** The edits that the dialog offers. With none, the banner only names the uses. */
  actions: EntryAction[];
};

const FIRST_USE_COUNT = 3;

const ACTION_NAMES: Record<EntryAction, string> = {
  isRequired: 'Required',
  typeNames: 'the type',
  isNullable: 'null',
  values: 'the values',
  bounds: 'the limits',
  add: 'its fields',
  remove: 'Remove',
};

function describeReach({ definition, actions }: SharingBannerProps): string {
  const sharedActions = actions.filter(action => definition.actions.includes(action));
  if (sharedActions.length === 0) {
    return '';
  }
  if (sharedActions.length === actions.length) {
    return ' A change here applies to each.';
  }
  const names = joinWithAnd(sharedActions.map(action => ACTION_NAMES[action]));
  return ` A change to ${names} applies to each.`;
}

export function SharingBanner(props: SharingBannerProps): ReactElement {
  const { name, useNames, useCount } = props.definition;
  const [isExpanded, setIsExpanded] = useState(false);
  const shownNames = isExpanded ? useNames : useNames.slice(0, FIRST_USE_COUNT);
  const otherCount = useCount - shownNames.length;
  const uses = otherCount > 0 ? [...shownNames, `${formatCount(otherCount)} more`] : shownNames;
  const action = { label: 'More', onPress: () => setIsExpanded(true) };
  return (
    <Banner
      tone="accent"
      icon="link-variant"
      title={`${name} is shared`}
      message={`by ${joinWithAnd(uses)}.${describeReach(props)}`}
      action={shownNames.length < useNames.length ? action : undefined}
    />
  );
}
