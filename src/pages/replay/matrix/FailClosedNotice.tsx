import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../Components/controls/Button';
import { Banner } from '../../../Components/feedback/Banner';
import { Card } from '../../../Components/layout/Card';
import { ListRow } from '../../../Components/layout/ListRow';
import type { SchemaSide, UnsupportedKeyword } from '../../../engine/schema/types';
import { formatQuantity } from '../../../models/formatCount';
import { formatPointerLabel, PROFILE_LABELS, SIDE_LABELS } from '../../../models/labels';
import type { ReplayRun } from '../../../models/replay';
import { SCHEMA_SIDES } from '../../../models/schema';
import { updateSchemaOptions } from '../../../store/schemas/updateSchemaOptions';
import { spacing } from '../../../theme/metrics';
import { useRunAction } from '../../shared/actions/useRunAction';
import { useProject } from '../../shared/queries/workspaceHooks';
import { useReplay } from '../../shared/replay/useReplay';
import { useShowRunSchema } from '../evidence/useShowRunSchema';

const CONSEQUENCES: Record<SchemaSide, string> = {
  baseline: 'Every payload counts as invalid on that side, which hides every regression.',
  candidate: 'Every payload counts as invalid on that side, whatever it contains.',
};

function describeKeywords(side: SchemaSide, keywords: UnsupportedKeyword[]): string {
  const position =
    keywords.length > 1 ? `, first of ${formatQuantity(keywords.length, 'problem')}` : '';
  return `${SIDE_LABELS[side]}${position}: ${keywords[0].reason}`;
}

/** Renders nothing unless a side of `run` failed closed. */
export function FailClosedNotice({ run }: { run: ReplayRun }): ReactElement | null {
  const runAction = useRunAction();
  const project = useProject();
  const { startReplay } = useReplay();
  const showRunSchema = useShowRunSchema(run);

  const sides = SCHEMA_SIDES.filter(side => run.unsupported[side].length > 0);
  if (sides.length === 0) {
    return null;
  }
  const canFullProfileHelp =
    project.schemaOptions.profile === 'subset' &&
    sides.some(side => run.unsupported[side].some(({ remedy }) => remedy === 'fullProfile'));

  async function replayWithFullProfile(): Promise<void> {
    const result = await runAction(updateSchemaOptions({ projectId: project.id, profile: 'full' }));
    if (result.ok) {
      startReplay();
    }
  }

  return (
    <Card style={styles.card}>
      <Banner
        tone="warning"
        icon="shield-alert-outline"
        title={sides.length > 1 ? 'Both schemas fail closed.' : `The ${sides[0]} fails closed.`}
        message={
          sides.length > 1
            ? 'Every payload counts as invalid on both sides.'
            : CONSEQUENCES[sides[0]]
        }
        style={styles.banner}
      />
      {sides.map(side => (
        <ListRow
          key={side}
          title={formatPointerLabel(run.unsupported[side][0].pointer)}
          titleVariant="code"
          truncate="middle"
          subtitle={describeKeywords(side, run.unsupported[side])}
          hasChevron
          onPress={() => showRunSchema(side, run.unsupported[side][0].pointer)}
        />
      ))}
      {canFullProfileHelp && (
        <View style={styles.offer}>
          <Button label={`Replay with ${PROFILE_LABELS.full}`} onPress={replayWithFullProfile} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  banner: { borderRadius: 0 },
  offer: { padding: spacing.md },
});
