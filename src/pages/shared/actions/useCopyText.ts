import { showToast } from '../../../Components/feedback/Toast';
import { copyText } from '../../../store/clipboard/clipboard';
import { useRunAction } from './useRunAction';

/** Copies text and confirms it in a toast, such as "Fingerprint copied" for that `subject`. */
export function useCopyText(subject: string): (text: string) => Promise<void> {
  const runAction = useRunAction();
  return async text => {
    if ((await runAction(copyText(text))).ok) {
      showToast(`${subject} copied`);
    }
  };
}
