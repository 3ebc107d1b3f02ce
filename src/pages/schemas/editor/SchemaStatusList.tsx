import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RoleChooser } from '../../../Components/changes/RoleChooser';
import { CardSegment } from '../../../Components/layout/CardSegment';
import { PAGE_CONTENT_STYLE } from '../../../Components/layout/PageScrollView';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { VirtualList } from '../../../Components/list/VirtualList';
import { Text } from '../../../Components/primitives/Text';
import type { UnsupportedKeyword } from '../../../engine/schema/types';
import { formatCount } from '../../../models/formatCount';
import { useAppDispatch } from '../../../store/hooks';
import { showSchema } from '../../../store/state/navigationSlice';
import { spacing } from '../../../theme/metrics';
import type { SideState } from '../sides/useSideState';
import { CompilationCard } from './CompilationCard';
import { formatUnsupportedCount } from './describeCompilation';
import { KeywordSettings } from './KeywordSettings';
import { UnsupportedKeywordRow } from './UnsupportedKeywordRow';
import { useSchemaOptions } from './useSchemaOptions';

type SchemaStatusListProps = {
  sideState: SideState;
  /** Shown in the status card. */
  statusButtons?: ReactNode;
  /** Called when a row sends the editor to its line. */
  onReveal?(): void;
};

const NO_KEYWORDS: UnsupportedKeyword[] = [];

export function listUnsupportedKeywords({ compilation }: SideState): UnsupportedKeyword[] {
  const isParsed = compilation.status === 'ready' && compilation.value.parseError === null;
  return isParsed ? compilation.value.unsupported : NO_KEYWORDS;
}

/** In a description, the role follows from where a schema stands. */
export function ProjectSettings({ isDescription }: { isDescription: boolean }): ReactElement {
  const { role, setRole } = useSchemaOptions();
  return (
    <>
      <SectionHeading title="Keyword profile of this project" />
      <KeywordSettings isDescription={isDescription} />
      {!isDescription && (
        <>
          <SectionHeading title="Role of these schemas" />
          <RoleChooser selectedRole={role} onSelect={setRole} />
        </>
      )}
    </>
  );
}

/** The compile status, the unsupported keywords and the project's settings. */
export function SchemaStatusList({
  sideState,
  statusButtons,
  onReveal,
}: SchemaStatusListProps): ReactElement {
  const dispatch = useAppDispatch();
  const { markKeyword } = useSchemaOptions();
  const { side, isDescription, compilation } = sideState;
  const status = compilation.status === 'ready' ? compilation.value : null;
  const keywords = listUnsupportedKeywords(sideState);

  function revealPointer(pointer: string): void {
    onReveal?.();
    dispatch(showSchema({ side, pointer }));
  }

  return (
    <VirtualList
      key={side}
      data={keywords}
      contentContainerStyle={PAGE_CONTENT_STYLE}
      ListHeaderComponent={
        <>
          <CompilationCard sideState={sideState}>{statusButtons}</CompilationCard>
          {status !== null && keywords.length > 0 && (
            <SectionHeading
              title={`${isDescription ? 'Causes' : 'Unsupported keywords'} · ${formatUnsupportedCount(status)}`}
            />
          )}
        </>
      }
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === keywords.length - 1}>
          <UnsupportedKeywordRow entry={item} onReveal={revealPointer} onMark={markKeyword} />
        </CardSegment>
      )}
      ListFooterComponent={
        <>
          {status?.isTruncated && (
            <Text variant="caption" color="textSecondary" style={styles.note}>
              {`The first ${formatCount(keywords.length)} are listed.`}
            </Text>
          )}
          <ProjectSettings isDescription={isDescription} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ note: { padding: spacing.xs, paddingTop: spacing.sm } });
