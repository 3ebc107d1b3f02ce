import type { ReactElement } from 'react';
import { ChoiceRow } from '../../Components/layout/ChoiceRow';
import { ListRow } from '../../Components/layout/ListRow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectComparison, setScansLongFile } from '../../store/state/comparisonSlice';
import type { ScanReason } from '../../store/state/navigationTypes';
import { SCAN_ICON } from '../scans/scanAppearance';
import { describeScanReason } from '../scans/scanOffers';

/** Only a file that could be imported in part leaves the user a choice. */
export function ScanChoiceRow({ reason }: { reason: ScanReason }): ReactElement {
  const dispatch = useAppDispatch();
  const { scansLongFile } = useAppSelector(selectComparison);
  const subtitle = describeScanReason(reason);
  return reason === 'tooManyPayloads' ? (
    <ChoiceRow
      role="switch"
      title="Scan every payload"
      subtitle={subtitle}
      isChecked={scansLongFile}
      onPress={() => dispatch(setScansLongFile(!scansLongFile))}
    />
  ) : (
    <ListRow icon={SCAN_ICON} iconColor="accent" title="Will be scanned" subtitle={subtitle} />
  );
}
