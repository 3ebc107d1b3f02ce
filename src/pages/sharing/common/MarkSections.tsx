import { Fragment, type ReactElement } from 'react';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { isPayloadData } from '../../../engine/minimalExample/listMarks';
import { formatCount } from '../../../models/formatCount';
import { countMarked } from '../../../models/sharing';
import { ExpandableCard } from './ExpandableCard';
import { type ExampleMark, MarkRow } from './MarkRow';

const SECTIONS = [
  { title: 'Original data', hasPayloadData: true },
  { title: 'Same as the original, from the schemas', hasPayloadData: false },
];

type MarkSectionsProps = { marks: ExampleMark[]; showsFileNames?: boolean };

export function MarkSections({ marks, showsFileNames = false }: MarkSectionsProps): ReactElement {
  return (
    <>
      {SECTIONS.map(({ title, hasPayloadData }) => {
        const items = marks.filter(({ mark }) => isPayloadData(mark) === hasPayloadData);
        const count = countMarked(items.map(({ mark }) => mark));
        return (
          count > 0 && (
            <Fragment key={title}>
              <SectionHeading title={`${title} · ${formatCount(count)}`} />
              <ExpandableCard
                items={items}
                renderRow={(item, index) => (
                  <MarkRow key={index} {...item} showsFileName={showsFileNames} />
                )}
              />
            </Fragment>
          )
        );
      })}
    </>
  );
}
