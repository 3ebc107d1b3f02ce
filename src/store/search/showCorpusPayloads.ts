import type { AppThunk } from '../core/types';
import { setCorpusFilter, setCorpusTab } from '../state/corpusSlice';
import { showLinkedSection } from '../state/navigationSlice';

/** Opens Corpus on these payloads alone. `label` tells users what they share: `status = paid`. */
export function showCorpusPayloads(payloads: { label: string; payloadIds: string[] }): AppThunk {
  return dispatch => {
    dispatch(setCorpusFilter({ kind: 'payloads', ...payloads }));
    dispatch(setCorpusTab('payloads'));
    dispatch(showLinkedSection('corpus'));
  };
}
