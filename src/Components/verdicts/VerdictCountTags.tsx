import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { VerdictCounts } from '../../models/replay';
import { Tag } from '../primitives/Tag';
import { listVerdictCounts } from './formatVerdictCounts';
import { formatVerdictCount, VERDICT_APPEARANCE } from './verdictAppearance';

export function VerdictCountTags({ counts }: { counts: VerdictCounts }): ReactElement {
  return (
    <View style={styles.tags}>
      {listVerdictCounts(counts).map(({ verdict, count }) => (
        <Tag
          key={verdict}
          label={formatVerdictCount(verdict, count)}
          tone={VERDICT_APPEARANCE[verdict].tone}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
