import './polyfills';
import type { AnalysisRequest, AnalysisResponse } from '../analysisMessages';
import { EditableText } from '../EditableText';
import { runAnalysisQuery } from '../runAnalysisQuery';

const editableText = new EditableText('');
let changeCount = 0;

self.addEventListener('message', ({ data: request }: MessageEvent<AnalysisRequest>) => {
  if (request.type === 'applyChanges') {
    editableText.applyChanges(request.changes);
    changeCount += 1;
    return;
  }
  const response: AnalysisResponse = {
    changeCount,
    result: runAnalysisQuery(editableText.getText(), request),
  };
  self.postMessage(response);
});
