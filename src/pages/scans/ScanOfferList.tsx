import type { ReactElement } from 'react';
import { formatBytes } from '../../Components/formatters/formatBytes';
import { ListRow } from '../../Components/layout/ListRow';
import { Note } from '../../Components/layout/Note';
import { SectionHeading } from '../../Components/layout/SectionHeading';
import type { CaptureOptions } from '../../formats/capture/types';
import { useAppDispatch } from '../../store/hooks';
import { pushDetail } from '../../store/state/navigationSlice';
import { CappedList } from './CappedList';
import { SCAN_ICON } from './scanAppearance';
import { getScanSetup, type ScanOffer } from './scanOffers';

type ScanOfferListProps = { offers: ScanOffer[]; options: CaptureOptions };

/** For the preview of several files. Back returns to it, so that the others can still be imported. */
export function ScanOfferList({ offers, options }: ScanOfferListProps): ReactElement | null {
  const dispatch = useAppDispatch();
  if (offers.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title="Scan a file that does not fit" />
      <CappedList
        items={offers}
        noun="file"
        renderRow={offer => (
          <ListRow
            key={offer.file.path}
            icon={SCAN_ICON}
            iconColor="accent"
            title={offer.file.name}
            truncate="middle"
            subtitle={formatBytes(offer.file.sizeBytes)}
            accessibilityLabel={`Scan ${offer.file.name}`}
            hasChevron
            onPress={() =>
              dispatch(pushDetail({ kind: 'scanSetup', ...getScanSetup(offer, options) }))
            }
          />
        )}
      />
      <Note text="A scan checks every payload of one file, and stores none of them." />
    </>
  );
}
