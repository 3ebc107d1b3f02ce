import type { ReactElement } from 'react';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import type { ScanOperation } from '../../../models/scan';
import { BodyRow } from '../../shared/replay/BodyRow';
import { CappedList } from '../CappedList';

/** Renders nothing for a plain schema. */
export function OperationList({
  operations,
}: {
  operations: ScanOperation[];
}): ReactElement | null {
  if (operations.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title="Operations" />
      <CappedList
        items={operations}
        noun="operation"
        renderRow={(body, index) => <BodyRow key={index} body={body} />}
      />
    </>
  );
}
