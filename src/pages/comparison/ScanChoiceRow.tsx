import type { ReactElement } from 'react';
import { ChoiceRow } from '../../Components/layout/ChoiceRow';
import { ListRow } from '../../Components/layout/ListRow';
import { formatCount } from '../../models/formatCount';
import { LIMITS } from '../../models/limits';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectComparison, setScansLongFile } from '../../store/state/comparisonSlice';
import type { ScanReason } from '../../store/state/navigationTypes';
import { SCAN_ICON } from '../scans/scanAppearance';
import { describeScanReason } from '../scans/scanOffers';

const FIRST_PAYLOADS = `the first ${formatCount(LIMITS.payloadCount)}`;
const SCAN_TEXT = `The corpus stays empty. Turn this off to store and check only ${FIRST_PAYLOADS}.`;
const IMPORT_TEXT = `Only ${FIRST_PAYLOADS} are stored and checked.`;

/** Only a file that could be imported in part leaves the user a choice. */
export function ScanChoiceRow({ reason }: { reason: ScanReason }): ReactElement {
  const dispatch = useAppDispatch();
  const { scansLongFile } = useAppSelector(selectComparison);
  return reason === 'tooManyPayloads' ? (
    <ChoiceRow
      role="switch"
      title="Scan every payload"
      subtitle={scansLongFile ? SCAN_TEXT : IMPORT_TEXT}
      isChecked={scansLongFile}
      onPress={() => dispatch(setScansLongFile(!scansLongFile))}
    />
  ) : (
    <ListRow
      icon={SCAN_ICON}
      iconColor="accent"
      title="Will be scanned"
      subtitle={describeScanReason(reason)}
    />
  );
}
