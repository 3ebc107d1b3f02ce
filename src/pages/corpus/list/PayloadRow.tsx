import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../Components/controls/IconButton';
import { formatBytes } from '../../../Components/formatters/formatBytes';
import { formatFingerprintPrefix } from '../../../Components/formatters/formatFingerprint';
import { Row } from '../../../Components/layout/Row';
import { Icon } from '../../../Components/primitives/Icon';
import { Tag } from '../../../Components/primitives/Tag';
import { Text } from '../../../Components/primitives/Text';
import { Touchable } from '../../../Components/primitives/Touchable';
import type { ParseError } from '../../../engine/json/types';
import { formatAddress } from '../../../models/formatAddress';
import type { Payload } from '../../../models/payload';
import { spacing } from '../../../theme/metrics';
import { PayloadAddressText } from './PayloadAddressText';

type PayloadProps = { payload: Payload; isUnsaved: boolean; showsAddress: boolean };

function describeParseError({ line, column, message }: ParseError): string {
  return `Line ${line}, column ${column} · ${message}`;
}

function getAccessibilityLabel({ payload, isUnsaved, showsAddress }: PayloadProps): string {
  const { parseError } = payload.inspection;
  return [
    payload.fileName,
    ...(showsAddress ? [formatAddress(payload)] : []),
    formatBytes(payload.sizeBytes),
    formatFingerprintPrefix(payload.sha256),
    parseError === null ? 'Valid JSON' : `Parse error: ${describeParseError(parseError)}`,
    ...(isUnsaved ? ['Unsaved changes'] : []),
  ].join(', ');
}

function PayloadSummary({ payload, isUnsaved, showsAddress }: PayloadProps): ReactElement {
  const { parseError } = payload.inspection;
  return (
    <View style={styles.texts}>
      <Text variant="bodyMedium" truncate="middle">
        {payload.fileName}
      </Text>
      {showsAddress && <PayloadAddressText payload={payload} />}
      <View style={styles.facts}>
        <Text variant="caption" color="textSecondary" hasTabularFigures>
          <Text variant="code" color="textSecondary">
            {formatFingerprintPrefix(payload.sha256)}
          </Text>
          {` · ${formatBytes(payload.sizeBytes)}`}
        </Text>
        {parseError !== null && <Tag label="Parse error" tone="danger" />}
        {isUnsaved && <Tag label="Unsaved" tone="accent" />}
      </View>
      {parseError !== null && (
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {describeParseError(parseError)}
        </Text>
      )}
    </View>
  );
}

type PayloadRowProps = PayloadProps & {
  isOpen: boolean;
  onPress(): void;
  onLongPress(): void;
  onOpenMenu(): void;
};

export function PayloadRow(props: PayloadRowProps): ReactElement {
  const { payload, isUnsaved, showsAddress } = props;
  const isValid = payload.inspection.parseError === null;
  return (
    <Row
      accessibilityLabel={getAccessibilityLabel(props)}
      isSelected={props.isOpen}
      onPress={props.onPress}
      onLongPress={props.onLongPress}
      accessory={
        <IconButton
          icon="dots-horizontal"
          label={`Actions for ${payload.fileName}`}
          onPress={props.onOpenMenu}
        />
      }
    >
      <Icon
        name={isValid ? 'check-circle-outline' : 'alert-circle'}
        size={22}
        color={isValid ? 'stable' : 'regression'}
      />
      <PayloadSummary payload={payload} isUnsaved={isUnsaved} showsAddress={showsAddress} />
    </Row>
  );
}

type PayloadCheckboxRowProps = PayloadProps & { isChecked: boolean; onPress(): void };

/** The row during a selection. */
export function PayloadCheckboxRow(props: PayloadCheckboxRowProps): ReactElement {
  const { payload, isUnsaved, showsAddress, isChecked } = props;
  return (
    <Touchable
      role="checkbox"
      feedback="highlight"
      aria-label={getAccessibilityLabel(props)}
      aria-checked={isChecked}
      onPress={props.onPress}
    >
      <Row isSelected={isChecked}>
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={22}
          color={isChecked ? 'accent' : 'textSecondary'}
        />
        <PayloadSummary payload={payload} isUnsaved={isUnsaved} showsAddress={showsAddress} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: spacing.xxs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
