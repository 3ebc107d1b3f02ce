import { useContext, useEffectEvent, useLayoutEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../../Components/controls/SegmentedControl';
import { useIsKeyboardVisible } from '../../../Components/hooks/useIsKeyboardVisible';
import { dismissKeyboard } from '../../../Components/JsonEditor/dismissKeyboard';
import { LazyView } from '../../../Components/layout/LazyView';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { RevealTarget } from '../../../store/state/navigationTypes';
import {
  type PayloadView,
  selectLastChosenView,
  selectPayloadPage,
  setPayloadPage,
  type TreeState,
} from '../../../store/state/payloadViewsSlice';
import { PAGE_PADDING } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { DraftEditor } from '../editor/DraftEditor';
import { TextEditor } from '../editor/TextEditor';
import { DetailContext } from '../frames/DetailContext';
import { PayloadTree } from './PayloadTree';
import { INITIAL_TREE_STATE, revealValue } from './treeState';
import type { TreeSubject } from './types';

type PayloadViewsProps = TreeSubject & {
  /** False for a new payload, and for one whose saved text does not parse. It opens as text. */
  isValidJson: boolean;
  /** A pointer opens the tree, and a range the text. */
  reveal?: RevealTarget;
  placeholder?: string;
};

const SEGMENTS: { value: PayloadView; label: string }[] = [
  { value: 'tree', label: 'Tree' },
  { value: 'text', label: 'Text' },
];

function useInitialView(isValidJson: boolean, reveal: RevealTarget | undefined): PayloadView {
  const { isCompact, isShort } = useLayout();
  const lastChosenView = useAppSelector(selectLastChosenView);
  if (reveal !== undefined) {
    return 'pointer' in reveal ? 'tree' : 'text';
  }
  if (!isValidJson) {
    return 'text';
  }
  return isCompact || isShort ? 'tree' : lastChosenView;
}

/** The body of a detail page that shows one payload, as a tree or as text. */
export function PayloadViews(props: PayloadViewsProps): ReactElement {
  const { isValidJson, reveal, placeholder, ...subject } = props;
  const dispatch = useAppDispatch();
  const { isShort } = useLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const pageKey = useContext(DetailContext)?.pageKey ?? '';
  const initialView = useInitialView(isValidJson, reveal);
  const [initialPage] = useState(() => ({
    pageKey,
    view: initialView,
    tree:
      reveal && 'pointer' in reveal
        ? revealValue(INITIAL_TREE_STATE, reveal.pointer)
        : INITIAL_TREE_STATE,
  }));
  const storedPage = useAppSelector(state => selectPayloadPage(state, pageKey));
  const page = storedPage ?? initialPage;
  const { view, tree } = page;
  const storePage = useEffectEvent(() => void dispatch(setPayloadPage(page)));
  useLayoutEffect(() => storePage(), []);
  const [textReveal, setTextReveal] = useState(reveal ?? null);
  // Text follows only a selection that it has not shown yet, and otherwise keeps its cursor.
  const [shownPointer, setShownPointer] = useState<string | null>(null);

  const changeTree = (nextTree: TreeState): void =>
    void dispatch(setPayloadPage({ ...page, tree: nextTree }));

  function showText(target: RevealTarget | null): void {
    setTextReveal(target);
    setShownPointer(tree.selection?.pointer ?? null);
    dispatch(setPayloadPage({ ...page, view: 'text' }));
  }

  function showView(nextView: PayloadView): void {
    const pointer = tree.selection?.pointer ?? null;
    if (nextView === view) {
      return;
    }
    dismissKeyboard();
    if (nextView === 'text') {
      showText(pointer === null || pointer === shownPointer ? null : { pointer });
      return;
    }
    // The tree is mounted again, and scrolls back to its selection.
    const nextTree = pointer === null ? tree : revealValue(tree, pointer);
    dispatch(setPayloadPage({ pageKey, view: 'tree', tree: nextTree }));
  }

  const textProps = { accessibilityLabel: 'Payload text', revealRequest: textReveal };
  return (
    <>
      {!(isShort && isKeyboardVisible) && (
        <View style={styles.switch}>
          <SegmentedControl
            label="View"
            segments={SEGMENTS}
            selectedValue={view}
            onSelect={showView}
          />
        </View>
      )}
      {view === 'tree' && (
        <PayloadTree
          subject={subject}
          state={tree}
          onChangeState={changeTree}
          onShowText={showText}
        />
      )}
      {subject.draft ? (
        <DraftEditor
          {...textProps}
          draft={subject.draft}
          isVisible={view === 'text'}
          placeholder={placeholder}
        />
      ) : (
        <LazyView isVisible={view === 'text'}>
          <TextEditor {...textProps} text={subject.text} statusContent="Read-only" />
        </LazyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({ switch: { paddingHorizontal: PAGE_PADDING } });
