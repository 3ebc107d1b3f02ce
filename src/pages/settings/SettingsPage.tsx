import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { version } from '../../../package.json';
import { Card } from '../../Components/layout/Card';
import { ListRow } from '../../Components/layout/ListRow';
import { PageScrollView } from '../../Components/layout/PageScrollView';
import { SectionHeading } from '../../Components/layout/SectionHeading';
import type { IconName } from '../../Components/primitives/Icon';
import { Text } from '../../Components/primitives/Text';
import { REPORT_DISCLAIMER } from '../../models/labels';
import { useAppDispatch } from '../../store/hooks';
import { showLicences } from '../../store/state/navigationSlice';
import { spacing } from '../../theme/metrics';
import { ScreenFrame } from '../shared/frames/ScreenFrame';
import { useSamples } from '../shared/samples/useSamples';
import { EditorSettingsCard } from './EditorSettingsCard';
import { useDeleteAllData } from './useDeleteAllData';

/** An explanation of several lines, with its icon beside the title. */
function NoteRow(props: { icon: IconName; title: string; subtitle: string }): ReactElement {
  return <ListRow {...props} style={styles.note} />;
}

export function SettingsPage(): ReactElement {
  const dispatch = useAppDispatch();
  const deletion = useDeleteAllData();
  const { samples, isCreating } = useSamples();
  return (
    <ScreenFrame title="Settings">
      <PageScrollView>
        <SectionHeading isFirst title="Editor" />
        <EditorSettingsCard />

        <SectionHeading title="Verdicts" />
        <Card>
          <NoteRow
            icon="shield-alert-outline"
            title="Validation fails closed"
            subtitle="A schema with a keyword that Schemaproof cannot check never passes a payload: every payload counts as invalid on that side. Schema Bay lists each such keyword."
          />
          <NoteRow
            icon="information-outline"
            title="Informational only"
            subtitle={REPORT_DISCLAIMER}
          />
        </Card>

        <SectionHeading title="Privacy and backup" />
        <Card>
          <NoteRow
            icon="shield-lock-outline"
            title="Everything stays on this device"
            subtitle="Schemaproof has no account and no network client. Data leaves only in a file that you save or share."
          />
          <NoteRow
            icon="package-variant-closed"
            title="A saved package is your only backup"
            subtitle="Projects are excluded from iCloud and Android backups. Use Save package in each project before you change devices or remove the app."
          />
          <ListRow
            accessibilityLabel="Delete all data"
            icon="trash-can-outline"
            iconColor="regression"
            title="Delete all data"
            titleColor="regression"
            onPress={deletion.start}
          />
        </Card>

        <SectionHeading title="Samples" />
        <Card>
          {samples.map(({ icon, label, description, open }) => (
            <ListRow
              key={label}
              hasChevron
              accessibilityLabel={label}
              icon={icon}
              title={label}
              subtitle={description}
              isDisabled={isCreating}
              onPress={open}
            />
          ))}
        </Card>

        <SectionHeading title="About" />
        <Card>
          <ListRow
            accessibilityLabel={`Version ${version}`}
            title="Version"
            trailing={<Text color="textSecondary">{version}</Text>}
          />
          <ListRow
            hasChevron
            accessibilityLabel="Licences"
            title="Licences"
            onPress={() => dispatch(showLicences())}
          />
        </Card>
      </PageScrollView>
      {deletion.dialog}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'flex-start', paddingVertical: spacing.md },
});
