import { useState, type ReactElement } from 'react';
import { ListRow } from '../../../../Components/layout/ListRow';
import { formatCount } from '../../../../models/formatCount';
import { FindingDialog } from './FindingDialog';
import type { Finding } from './listFindings';

export function FindingRow({ finding }: { finding: Finding }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { title, icon, color, groups } = finding;
  const suffix = groups.length > 1 ? `, and ${formatCount(groups.length - 1)} more` : '';
  return (
    <>
      <ListRow
        icon={icon}
        iconColor={color}
        title={title}
        subtitle={groups[0].reason + suffix}
        accessibilityLabel={title}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <FindingDialog finding={finding} onClose={() => setIsOpen(false)} />}
    </>
  );
}
