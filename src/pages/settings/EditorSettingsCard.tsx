import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { announceMessage } from '../../Components/accessibility/announceMessage';
import { IconButton } from '../../Components/controls/IconButton';
import { Card } from '../../Components/layout/Card';
import { ChoiceRow } from '../../Components/layout/ChoiceRow';
import { Text } from '../../Components/primitives/Text';
import { JsonText } from '../../Components/source/JsonText';
import { MAX_EDITOR_FONT_SIZE, MIN_EDITOR_FONT_SIZE } from '../../models/settings';
import { useAppSelector } from '../../store/hooks';
import { saveSettings } from '../../store/settings/saveSettings';
import { selectEditorFontSize } from '../../store/state/settingsSlice';
import { spacing } from '../../theme/metrics';
import { typography } from '../../theme/typography';
import { useRunAction } from '../shared/actions/useRunAction';
import { useLineWrapping } from '../shared/editor/useLineWrapping';

const SAMPLE_LINES = ['{', '  "id": "ord_10482",', '  "amount": 49.90,', '  "paid": true', '}'];
const LINE_HEIGHT_RATIO = typography.code.lineHeight / typography.code.fontSize;

export function EditorSettingsCard(): ReactElement {
  const runAction = useRunAction();
  const fontSize = useAppSelector(selectEditorFontSize);
  const { wrapsLines, toggleWrapping } = useLineWrapping();
  const sampleStyle = { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) };

  async function changeFontSize(editorFontSize: number): Promise<void> {
    if ((await runAction(saveSettings({ editorFontSize }))).ok) {
      announceMessage(`Font size ${editorFontSize}`);
    }
  }

  return (
    <Card>
      <View style={styles.row}>
        <Text variant="bodyMedium" style={styles.label}>
          Font size
        </Text>
        <IconButton
          icon="minus"
          color="accent"
          label="Decrease font size"
          isDisabled={fontSize <= MIN_EDITOR_FONT_SIZE}
          onPress={() => changeFontSize(fontSize - 1)}
        />
        <Text variant="bodyStrong" hasTabularFigures>
          {fontSize} pt
        </Text>
        <IconButton
          icon="plus"
          color="accent"
          label="Increase font size"
          isDisabled={fontSize >= MAX_EDITOR_FONT_SIZE}
          onPress={() => changeFontSize(fontSize + 1)}
        />
      </View>
      <ScrollView horizontal alwaysBounceHorizontal={false}>
        <View accessible aria-label="Sample of the editor's text" style={styles.sample}>
          {SAMPLE_LINES.map(line => (
            <JsonText key={line} text={line} style={sampleStyle} />
          ))}
        </View>
      </ScrollView>
      <ChoiceRow role="switch" title="Wrap lines" isChecked={wrapsLines} onPress={toggleWrapping} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
  },
  label: { flex: 1 },
  sample: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
