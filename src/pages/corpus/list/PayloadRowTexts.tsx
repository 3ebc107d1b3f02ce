import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatBytes } from '../../../Components/formatters/formatBytes';
import { Tag } from '../../../Components/primitives/Tag';
import { Text } from '../../../Components/primitives/Text';
import type { ParseError } from '../../../engine/json/types';
import type { ContentMatch } from '../../../engine/search/types';
import { formatAddress } from '../../../models/formatAddress';
import { formatFingerprintPrefix } from '../../../models/formatFingerprint';
import type { Payload } from '../../../models/payload';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { describeMatch, MatchText } from '../../shared/payloadList/MatchText';
import { PayloadAddressText } from './PayloadAddressText';

/** Keeps the height of a line whose text has not been computed yet. */
const NO_BREAK_SPACE = '\u00a0';

export type PayloadRowContent = {
  payload: Payload;
  /** The identifying values. Empty until they are computed. */
  summary: string;
  /** Takes the place of `summary`. */
  match: ContentMatch | null;
  /** The name of the earlier payload that this one duplicates. */
  originalName: string | null;
  isUnsaved: boolean;
  showsAddress: boolean;
};

function describeParseError({ line, column, message }: ParseError): string {
  return `Line ${line}, column ${column} · ${message}`;
}

/** The row for screen readers. */
export function describePayloadRow(content: PayloadRowContent, statusLabel: string): string {
  const { payload, summary, match, originalName, isUnsaved, showsAddress } = content;
  const { parseError } = payload.inspection;
  const parts = [
    payload.fileName,
    showsAddress && formatAddress(payload),
    parseError === null && statusLabel,
    match ? describeMatch(match) : summary,
    originalName !== null && `Duplicate of ${originalName}`,
    formatBytes(payload.sizeBytes),
    formatFingerprintPrefix(payload.sha256),
    parseError === null ? 'Valid JSON' : `Parse error: ${describeParseError(parseError)}`,
    isUnsaved && 'Unsaved changes',
  ];
  return parts.filter(Boolean).join(', ');
}

function ValueLine({ payload, summary, match }: PayloadRowContent): ReactElement {
  if (payload.inspection.parseError !== null) {
    return <Tag label="Parse error" />;
  }
  return match ? (
    <MatchText match={match} />
  ) : (
    <Text variant="caption" color="textSecondary" truncate="tail">
      {summary || NO_BREAK_SPACE}
    </Text>
  );
}

/** The fingerprint and the size form a column, or a line of their own where the name needs the room. */
export function PayloadRowTexts(content: PayloadRowContent): ReactElement {
  const { payload, match, originalName, isUnsaved, showsAddress } = content;
  const { parseError } = payload.inspection;
  const { isNarrow, hasLargeText } = useLayout();
  const isStacked = isNarrow || hasLargeText || showsAddress;
  const fingerprint = (
    <Text variant="code" color="textSecondary" style={styles.fact}>
      {formatFingerprintPrefix(payload.sha256)}
    </Text>
  );
  const size = (
    <Text variant="caption" color="textSecondary" hasTabularFigures style={styles.fact}>
      {formatBytes(payload.sizeBytes)}
    </Text>
  );
  return (
    <View style={styles.texts}>
      <View style={styles.line}>
        <Text variant="bodyMedium" truncate="middle">
          {payload.fileName}
        </Text>
        {!isStacked && fingerprint}
      </View>
      {showsAddress && <PayloadAddressText payload={payload} />}
      <View style={styles.line}>
        <ValueLine {...content} />
        {!isStacked && size}
      </View>
      {parseError !== null && (
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {describeParseError(parseError)}
        </Text>
      )}
      {parseError !== null && match && <MatchText match={match} />}
      {originalName !== null && (
        <Text variant="caption" color="textSecondary" truncate="middle">
          {`Duplicate of ${originalName}`}
        </Text>
      )}
      {(isStacked || isUnsaved) && (
        <View style={styles.lastLine}>
          {isStacked && fingerprint}
          {isStacked && size}
          {isUnsaved && <Tag label="Unsaved" tone="accent" />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: spacing.xxs },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  lastLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  fact: { flexShrink: 0, fontSize: 12, lineHeight: 18 },
});
