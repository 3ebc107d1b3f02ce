import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectPaneEntries } from '../../store/state/navigationSlice';
import { DetailPage } from './DetailPage';

/** Shows the top detail. Those below it stay mounted, as they do on the native stack. */
export function DetailPane(): ReactElement {
  const entries = useAppSelector(selectPaneEntries);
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
