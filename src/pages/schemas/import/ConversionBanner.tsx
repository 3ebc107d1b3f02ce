import type { ReactElement } from 'react';
import { Banner } from '../../../Components/feedback/Banner';
import { describeConversion } from '../../../formats/conversion/describeConversion';

export function ConversionBanner({ fileNames }: { fileNames: string[] }): ReactElement | null {
  const description = describeConversion(fileNames);
  return description === null ? null : (
    <Banner tone="neutral" icon="swap-horizontal" title={`${description}.`} />
  );
}
