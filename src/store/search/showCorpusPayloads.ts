import type { AppThunk } from '../core/types';
import { setCorpusFilter } from '../state/corpusSlice';
import { showLinkedPayloadList } from '../state/navigationSlice';

/** Opens Corpus on these payloads alone. `label` tells users what they share: `status = paid`. */
export function showCorpusPayloads(payloads: { label: string; payloadIds: string[] }): AppThunk {
  return dispatch => {
    dispatch(setCorpusFilter({ kind: 'payloads', ...payloads }));
    dispatch(showLinkedPayloadList());
  };
}
