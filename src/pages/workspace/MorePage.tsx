import type { ReactElement } from 'react';
import { Card } from '../../Components/layout/Card';
import { ListRow } from '../../Components/layout/ListRow';
import { PageScrollView } from '../../Components/layout/PageScrollView';
import { useAppDispatch } from '../../store/hooks';
import { showLinkedSection } from '../../store/state/navigationSlice';
import { SectionFrame } from '../shared/frames/SectionFrame';
import { SECONDARY_SECTIONS, SECTIONS } from './sections';

const DESCRIPTIONS = {
  patch: 'Migrate payloads, with exact undo',
  snapshots: 'Keep a revision to return to',
  reports: 'Share as Markdown or JSON',
};

export function MorePage(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <SectionFrame title="More">
      <PageScrollView>
        <Card>
          {SECONDARY_SECTIONS.map(section => (
            <ListRow
              key={section}
              hasChevron
              accessibilityLabel={SECTIONS[section].label}
              icon={SECTIONS[section].icon}
              iconColor="accent"
              title={SECTIONS[section].label}
              subtitle={DESCRIPTIONS[section]}
              onPress={() => dispatch(showLinkedSection(section))}
            />
          ))}
        </Card>
      </PageScrollView>
    </SectionFrame>
  );
}
