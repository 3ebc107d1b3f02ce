import type { ReactElement } from 'react';
import { Banner } from '../../../Components/feedback/Banner';
import type { Failure } from '../../../models/failure';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import { describeFailure } from '../../shared/actions/describeFailure';

const MAX_LISTED_FILES = 10;

export function SkippedFilesBanner({ failures }: { failures: Failure[] }): ReactElement | null {
  if (failures.length === 0) {
    return null;
  }
  const lines = failures.slice(0, MAX_LISTED_FILES).map(describeFailure);
  if (failures.length > lines.length) {
    lines.push(`And ${formatCount(failures.length - lines.length)} more.`);
  }
  return (
    <Banner
      tone="warning"
      icon="file-alert-outline"
      title={`${formatQuantity(failures.length, 'file')} skipped.`}
      message={lines.join('\n')}
    />
  );
}
