import { type ReactElement, useState } from 'react';
import { Card } from '../../../../Components/layout/Card';
import { ListRow } from '../../../../Components/layout/ListRow';
import { getRouteName } from '../../../../Components/operations/getRouteName';
import { OperationRow } from '../../../../Components/operations/OperationRow';
import { formatCount, formatQuantity } from '../../../../models/formatCount';
import { formatBodyLabel } from '../../../../models/labels';
import type { FieldBody, FieldBodyList } from '../../../../store/fields/fieldBodiesQuery';
import { useAppDispatch } from '../../../../store/hooks';
import { setFieldBody } from '../../../../store/state/fieldsSlice';
import { closeDetails } from '../../../../store/state/navigationSlice';
import { PickerDialog, type PickerSection } from '../../../shared/pickers/PickerDialog';
import { formatBodyName } from '../words/formatBodyName';

const SECTION_TITLES = { request: 'Requests', response: 'Responses', none: 'No operation' };

function listSections(bodies: FieldBody[]): PickerSection[] {
  return Object.entries(SECTION_TITLES).map(([messageKind, title]) => ({
    title,
    options: bodies
      .filter(({ route }) => (route?.messageKind ?? 'none') === messageKind)
      .map(body => ({
        value: body.key,
        title: formatBodyName(body) ?? '',
        labelStyle: body.route === null ? 'text' : 'code',
        note: formatCount(body.payloadIds.length + body.parseErrorCount),
      })),
  }));
}

function describeUnseenBodies(count: number): string {
  const subject = formatQuantity(count, 'request or response has', 'requests and responses have');
  return `${subject} no payload, so a replay cannot vouch for ${count === 1 ? 'its' : 'their'} fields.`;
}

type BodyChooserProps = FieldBodyList & { body: FieldBody };

/** Names the request or response whose fields are shown, and offers the others. */
export function BodyChooser({ bodies, unseenBodyCount, body }: BodyChooserProps): ReactElement {
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const { route } = body;
  const payloadText = formatQuantity(body.payloadIds.length + body.parseErrorCount, 'payload');
  const hasChoice = bodies.length > 1;
  const otherText = formatQuantity(bodies.length - 1, 'other body', 'other bodies');
  const rowProps = {
    subtitle: hasChoice ? `${payloadText} · ${otherText}` : payloadText,
    accessibilityHint: hasChoice ? 'Chooses another request or response' : undefined,
    hasChevron: hasChoice,
    onPress: hasChoice ? () => setIsOpen(true) : undefined,
  };

  function selectBody(bodyKey: string): void {
    dispatch(setFieldBody(bodyKey));
    dispatch(closeDetails());
  }

  return (
    <>
      <Card>
        {route === null ? (
          <ListRow title={formatBodyName(body) ?? ''} {...rowProps} />
        ) : (
          <OperationRow
            operation={getRouteName(route)}
            pathSuffix={formatBodyLabel(route)}
            {...rowProps}
          />
        )}
        {unseenBodyCount > 0 && (
          <ListRow
            icon="radar"
            title={describeUnseenBodies(unseenBodyCount)}
            titleVariant="caption"
            titleColor="textSecondary"
          />
        )}
      </Card>
      {isOpen && (
        <PickerDialog
          title="Show the fields of"
          message="Each request and response that has payloads, with their number."
          sections={listSections(bodies)}
          selectedValue={body.key}
          searchLabel="Search operations"
          onSelect={selectBody}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
