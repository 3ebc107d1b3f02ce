import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DetailEntry } from '../../store/navigation/types';
import { DetailPage } from './DetailPage';

/** Shows the top detail. Those below it stay mounted, as they do on the native stack. */
export function DetailPane({ entries }: { entries: DetailEntry[] }): ReactElement {
  return (
    <>
      {entries.map((entry, index) => (
        <View key={entry.key} style={index === entries.length - 1 ? styles.top : styles.covered}>
          <DetailPage entry={entry} isFirstInPane={index === 0} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ top: { flex: 1 }, covered: { display: 'none' } });
