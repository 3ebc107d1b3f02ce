import type { ReactElement } from 'react';
import { ChoiceRow } from '../../../Components/layout/ChoiceRow';
import { Tag } from '../../../Components/primitives/Tag';
import { Text } from '../../../Components/primitives/Text';
import { VerdictTag } from '../../../Components/verdicts/VerdictTag';
import { formatCount } from '../../../models/formatCount';
import { isValidJson, type Payload } from '../../../models/payload';
import type { TargetSelection } from '../../../store/state/patchTypes';
import { usePayloads } from '../../shared/queries/workspaceHooks';
import { FileSearchList } from '../common/FileSearchList';
import { useUnsavedPayloadIds } from './useUnsavedPayloadIds';

type PayloadChoicesProps = { targets: Payload[]; onSelect(selection: TargetSelection): void };

export function PayloadChoices({ targets, onSelect }: PayloadChoicesProps): ReactElement {
  const payloads = usePayloads();
  const unsavedIds = useUnsavedPayloadIds();
  const targetIds = new Set(targets.map(target => target.id));

  function setChecked(changedPayloads: Payload[], isChecked: boolean): void {
    const ids = new Set(targetIds);
    changedPayloads.forEach(({ id }) => (isChecked ? ids.add(id) : ids.delete(id)));
    onSelect({ kind: 'payloads', payloadIds: Array.from(ids), label: null });
  }

  function renderAllRow(matches: Payload[]): ReactElement {
    const isWholeCorpus = matches.length === payloads.length;
    const choices = matches.filter(isValidJson);
    const isChecked = choices.length > 0 && choices.every(({ id }) => targetIds.has(id));
    return (
      <ChoiceRow
        role="checkbox"
        title={isWholeCorpus ? 'All payloads' : 'All matches'}
        titleVariant="bodyStrong"
        trailing={<Text color="textSecondary">{formatCount(choices.length)}</Text>}
        isChecked={isChecked}
        onPress={() =>
          isWholeCorpus && !isChecked ? onSelect({ kind: 'all' }) : setChecked(choices, !isChecked)
        }
      />
    );
  }

  function renderTag(payload: Payload): ReactElement | null {
    if (!isValidJson(payload)) {
      return <VerdictTag verdict="parse_error" />;
    }
    return unsavedIds.has(payload.id) ? <Tag label="Unsaved" tone="accent" /> : null;
  }

  return (
    <FileSearchList
      items={payloads}
      getKey={payload => payload.id}
      renderFirstRow={renderAllRow}
      renderRow={payload => (
        <ChoiceRow
          role="checkbox"
          title={payload.fileName}
          truncate="middle"
          trailing={renderTag(payload)}
          isChecked={targetIds.has(payload.id)}
          isDisabled={!isValidJson(payload)}
          onPress={() => setChecked([payload], !targetIds.has(payload.id))}
        />
      )}
    />
  );
}
