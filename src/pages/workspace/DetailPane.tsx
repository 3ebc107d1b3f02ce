import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DetailEntry } from '../../store/state/navigationTypes';
import { DetailPage } from './DetailPage';

/** Shows the top detail. Those below it stay mounted, as they do on the native stack. */
export function DetailPane({ entries }: { entries: DetailEntry[] }): ReactElement {
  return (
    <>
      {entries.map((entry, index) => {
        const isCovered = index < entries.length - 1;
        return (
          <View
            key={entry.key}
            aria-hidden={isCovered}
            collapsable={false}
            // `display: 'none'` would discard the scroll position of a covered detail.
            style={[StyleSheet.absoluteFill, isCovered && { opacity: 0, pointerEvents: 'none' }]}
          >
            <DetailPage entry={entry} isFirstInPane={index === 0} />
          </View>
        );
      })}
    </>
  );
}
