import type { ReactElement, ReactNode } from 'react';
import { useAnnouncement } from '../../../Components/accessibility/useAnnouncement';
import { IconButton } from '../../../Components/controls/IconButton';
import { Card } from '../../../Components/layout/Card';
import { Row } from '../../../Components/layout/Row';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { Icon } from '../../../Components/primitives/Icon';
import { formatQuantity } from '../../../models/formatCount';

type LinkedFilterCardProps = {
  payloadCount: number;
  /** What the payloads have in common. */
  children: ReactNode;
  footer?: ReactNode;
  onClear(): void;
};

/** Names the payloads to which a link from another screen has narrowed a list. */
export function LinkedFilterCard(props: LinkedFilterCardProps): ReactElement {
  const title = `Filtered to ${formatQuantity(props.payloadCount, 'payload')}`;
  useAnnouncement(title);
  return (
    <>
      <SectionHeading title={title} />
      <Card>
        <Row
          isSelected
          accessory={<IconButton icon="close" label="Clear filter" onPress={props.onClear} />}
        >
          <Icon name="filter-variant" color="accent" />
          {props.children}
        </Row>
        {props.footer}
      </Card>
    </>
  );
}
