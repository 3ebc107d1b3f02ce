import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../../Components/accessibility/useAnnouncement';
import { Banner } from '../../../Components/feedback/Banner';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import { LIMITS } from '../../../models/limits';
import { useAppDispatch } from '../../../store/hooks';
import { showLinkedPayloadList } from '../../../store/state/navigationSlice';
import { spacing } from '../../../theme/metrics';
import type { ExampleState } from './useScanExamples';

type Notice = Pick<ComponentProps<typeof Banner>, 'tone' | 'icon' | 'title' | 'message'>;

function createRoomNotice(title: string): Notice {
  const message = `A project holds ${formatCount(LIMITS.payloadCount)} payloads. Delete some to make room.`;
  return { tone: 'warning', icon: 'alert-outline', title, message };
}

function getNotice(examples: ExampleState): Notice | null {
  switch (examples.status) {
    case 'none':
      return null;
    case 'expired':
      return {
        tone: 'neutral',
        icon: 'information-outline',
        title: 'Examples can be added only until the app closes.',
        message: 'To get them, scan the file again.',
      };
    case 'available': {
      const { addableCount, exampleCount } = examples;
      if (addableCount === exampleCount) {
        return null;
      }
      return createRoomNotice(
        addableCount === 0
          ? 'The corpus is too full for examples.'
          : `The corpus has room for ${formatCount(addableCount)} of ${formatCount(exampleCount)} examples.`,
      );
    }
    case 'added': {
      const { addedCount, omittedCount, identicalCount } = examples;
      const title = `${formatQuantity(addedCount, 'example is', 'examples are')} in the corpus.`;
      const message =
        identicalCount === 0
          ? undefined
          : `${formatQuantity(identicalCount, 'more was a duplicate', 'more were duplicates')}.`;
      return omittedCount === 0
        ? { tone: 'accent', icon: 'check', title, message }
        : createRoomNotice(`${title} ${formatCount(omittedCount)} more did not fit.`);
    }
  }
}

export function ExampleBanner({ examples }: { examples: ExampleState }): ReactElement | null {
  const dispatch = useAppDispatch();
  const notice = getNotice(examples);
  useAnnouncement(examples.status === 'added' ? notice?.title : null);
  if (notice === null) {
    return null;
  }
  const showCorpus = (): void => void dispatch(showLinkedPayloadList());
  const action =
    notice.tone === 'warning' ? { label: 'Open the corpus', onPress: showCorpus } : undefined;
  return <Banner {...notice} action={action} style={styles.banner} />;
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.md } });
