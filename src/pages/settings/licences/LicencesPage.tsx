import { useState, type ReactElement } from 'react';
import { Button } from '../../../Components/controls/Button';
import { Dialog } from '../../../Components/dialogs/Dialog';
import { CardSegment } from '../../../Components/layout/CardSegment';
import { ListRow } from '../../../Components/layout/ListRow';
import { PAGE_CONTENT_STYLE } from '../../../Components/layout/PageScrollView';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { VirtualList } from '../../../Components/list/VirtualList';
import { Text } from '../../../Components/primitives/Text';
import { ScreenFrame } from '../../shared/frames/ScreenFrame';
import { getLicenceParagraphs, LICENCES, type Licence } from './licences';

export function LicencesPage(): ReactElement {
  const [openLicence, setOpenLicence] = useState<Licence | null>(null);
  const closeDialog = (): void => setOpenLicence(null);

  function renderRow({ item: licence, index }: { item: Licence; index: number }): ReactElement {
    const isFirst = LICENCES[index - 1]?.group !== licence.group;
    return (
      <>
        {isFirst && <SectionHeading isFirst={index === 0} title={licence.group} />}
        <CardSegment isFirst={isFirst} isLast={LICENCES[index + 1]?.group !== licence.group}>
          <ListRow
            hasChevron
            accessibilityLabel={`${licence.name}, ${licence.licenceId}`}
            title={licence.name}
            truncate="middle"
            trailing={
              <Text variant="caption" color="textSecondary">
                {licence.licenceId}
              </Text>
            }
            onPress={() => setOpenLicence(licence)}
          />
        </CardSegment>
      </>
    );
  }

  return (
    <ScreenFrame title="Licences" subtitle="Open source work in Schemaproof">
      <VirtualList
        data={LICENCES}
        contentContainerStyle={PAGE_CONTENT_STYLE}
        renderItem={renderRow}
      />
      {openLicence && (
        <Dialog
          title={openLicence.name}
          message={openLicence.licenceId}
          onClose={closeDialog}
          footer={<Button variant="secondary" label="Close" onPress={closeDialog} />}
        >
          {getLicenceParagraphs(openLicence).map((paragraph, index) => (
            <Text key={index} variant="caption">
              {paragraph}
            </Text>
          ))}
        </Dialog>
      )}
    </ScreenFrame>
  );
}
