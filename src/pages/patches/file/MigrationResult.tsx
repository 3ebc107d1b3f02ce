import { type ReactElement, useState } from 'react';
import { Button } from '../../../Components/controls/Button';
import { ConfirmDialog } from '../../../Components/dialogs/ConfirmDialog';
import { showToast } from '../../../Components/feedback/Toast';
import { formatBytes } from '../../../Components/formatters/formatBytes';
import { quoteName } from '../../../Components/formatters/quoteName';
import { BottomActionBar } from '../../../Components/layout/BottomActionBar';
import { Card } from '../../../Components/layout/Card';
import { ListRow } from '../../../Components/layout/ListRow';
import { Note } from '../../../Components/layout/Note';
import { PageScrollView } from '../../../Components/layout/PageScrollView';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { Tag } from '../../../Components/primitives/Tag';
import { OUTPUT_KINDS, type OutputKind } from '../../../models/fileMigration';
import { getSchemaPairKey } from '../../../models/schema';
import { saveMigrationOutput } from '../../../store/fileMigration/saveMigrationOutput';
import type { FileMigration, MigrationOutputs } from '../../../store/state/fileMigrationSlice';
import { useRunAction } from '../../shared/actions/useRunAction';
import { PartialResultBanner } from '../../shared/fileJobs/PartialResultBanner';
import { useProjectId, useSchemaPairReference } from '../../shared/queries/workspaceHooks';
import { PatchStatusCard } from '../common/PatchStatusCard';
import { describeMigration, hasUnsavedOutput } from './describeMigration';
import { MigrationCounts } from './MigrationCounts';

const OUTPUT_TEXTS: Record<OutputKind, { title: string; description: string }> = {
  migrated: { title: 'Migrated payloads', description: 'With the unchanged ones' },
  inverses: { title: 'Proven inverses', description: 'One for each line' },
  unchanged: { title: 'List of unchanged records', description: 'Each with its reason' },
};

type MigrationResultProps = {
  migration: FileMigration;
  outputs: MigrationOutputs;
  onDiscard(): void;
};

export function MigrationResult(props: MigrationResultProps): ReactElement {
  const { migration, outputs, onDiscard } = props;
  const { file, recipeName, envelopePointer, savedKinds, tally } = migration;
  const runAction = useRunAction();
  const projectId = useProjectId();
  const schemaPairKey = getSchemaPairKey(useSchemaPairReference());
  const [isAsking, setIsAsking] = useState(false);
  const nextKind = savedKinds.includes('migrated') ? 'inverses' : 'migrated';
  const envelopeNote =
    envelopePointer === '' ? '' : ` They hold the values at ${envelopePointer}, without the rest.`;

  async function saveOutput(kind: OutputKind): Promise<void> {
    const result = await runAction(saveMigrationOutput({ projectId, kind }));
    if (result.ok) {
      showToast(`Saved ${quoteName(result.value.fileName)}`);
    }
  }

  return (
    <>
      <PageScrollView>
        <PartialResultBanner
          result={{ ...migration, sizeBytes: file.sizeBytes }}
          consequence="The rest is not in the output."
        />
        <PatchStatusCard {...describeMigration(migration, schemaPairKey)} />
        <SectionHeading title="Files to save" />
        <Card>
          {OUTPUT_KINDS.filter(kind => outputs[kind].sizeBytes > 0).map(kind => (
            <ListRow
              key={kind}
              icon="tray-arrow-down"
              iconColor="accent"
              title={OUTPUT_TEXTS[kind].title}
              subtitle={`${formatBytes(outputs[kind].sizeBytes)} · ${OUTPUT_TEXTS[kind].description}`}
              trailing={savedKinds.includes(kind) && <Tag tone="success" label="Saved" />}
              onPress={() => saveOutput(kind)}
            />
          ))}
        </Card>
        <Note
          text={`JSON Lines from ${quoteName(recipeName)}, kept only until the app closes.${envelopeNote}`}
        />
        <MigrationCounts tally={tally} />
      </PageScrollView>
      {hasUnsavedOutput(migration) ? (
        <BottomActionBar>
          <Button variant="secondary" label="Discard" onPress={() => setIsAsking(true)} />
          <Button
            label={nextKind === 'migrated' ? 'Save payloads' : 'Save inverses'}
            onPress={() => saveOutput(nextKind)}
          />
        </BottomActionBar>
      ) : (
        <BottomActionBar>
          <Button label="Done" onPress={onDiscard} />
        </BottomActionBar>
      )}
      {isAsking && (
        <ConfirmDialog
          isDestructive
          title="Discard the unsaved files?"
          message={`${quoteName(file.name)} is unchanged, so you can run the recipe on it again.`}
          confirmLabel="Discard"
          onConfirm={onDiscard}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
