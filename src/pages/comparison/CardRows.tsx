import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LinkButton } from '../../Components/controls/LinkButton';
import { ListRow } from '../../Components/layout/ListRow';
import { spacing } from '../../theme/metrics';

type ProblemRowProps = { title: string; message: string; onPress?(): void };

export function ProblemRow({ title, message, onPress }: ProblemRowProps): ReactElement {
  return (
    <ListRow
      icon="alert"
      iconColor="stillFailing"
      title={title}
      subtitle={message}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}

export function OptionsRow({ onPress }: { onPress(): void }): ReactElement {
  return <ListRow icon="tune-variant" title="Preview and options" hasChevron onPress={onPress} />;
}

type RowLinkProps = { label: string; accessibilityLabel: string; onPress(): void };

/** The accessory of a file's row. */
export function RowLink(props: RowLinkProps): ReactElement {
  return <LinkButton {...props} style={styles.link} />;
}

const styles = StyleSheet.create({ link: { paddingHorizontal: spacing.md } });
