import type { AnalysisRequest, AnalysisResponse } from '../analysisMessages';
import { applyTextChanges } from '../applyTextChanges';
import { runAnalysisQuery } from '../runAnalysisQuery';

let text = '';
let changeCount = 0;

self.addEventListener('message', ({ data: request }: MessageEvent<AnalysisRequest>) => {
  if (request.type === 'applyChanges') {
    text = applyTextChanges(text, request.changes);
    changeCount += 1;
    return;
  }
  const response: AnalysisResponse = { changeCount, result: runAnalysisQuery(text, request) };
  self.postMessage(response);
});
