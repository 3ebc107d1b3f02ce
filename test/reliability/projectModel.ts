/** A plain in-memory account of one project. Every payload is `{"amount": N}` or does not parse. */
export type ModelPayload = {
  id: string;
  fileName: string;
  text: string;
  exchange?: object;
  assignment?: object;
};

type ModelInputs = { payloads: ModelPayload[]; minimum: number; role: string };

type ModelTarget = { payloadId: string; beforeText: string; afterText: string; hasFailed: boolean };

export type ProjectModel = ModelInputs & {
  /** The newest comes first, in both lists. */
  snapshots: (ModelInputs & { label: string })[];
  patchRuns: ModelTarget[][];
  isStale: boolean;
  /** Null before the first replay. */
  verdicts: { id: string; fileName: string; verdict: string }[] | null;
};

const AMOUNT = /^(\s*\{\s*"amount":\s*)(\d+)(.*\}\s*)$/s;

export function createSchemaText(minimum: number) {
  return `{"properties":{"amount":{"minimum":${minimum}}}}`;
}

function copyInputs({ payloads, minimum, role }: ModelInputs): ModelInputs {
  return { payloads: payloads.map(payload => ({ ...payload })), minimum, role };
}

export function setPayloadText(model: ProjectModel, payload: ModelPayload, text: string) {
  model.isStale ||= payload.text !== text;
  payload.text = text;
}

export function patchModel(model: ProjectModel, payloads: ModelPayload[], amount: number) {
  const targets = payloads.map(payload => {
    const beforeText = payload.text;
    const afterText = beforeText.replace(AMOUNT, (_text, head, _old, tail) => head + amount + tail);
    setPayloadText(model, payload, afterText);
    return { payloadId: payload.id, beforeText, afterText, hasFailed: !AMOUNT.test(beforeText) };
  });
  model.patchRuns.unshift(targets);
}

export function getModelTargetState(model: ProjectModel, target: ModelTarget) {
  if (target.beforeText === target.afterText) {
    return target.hasFailed ? 'failed' : 'unchanged';
  }
  const text = model.payloads.find(({ id }) => id === target.payloadId)?.text;
  if (text === target.afterText) {
    return 'applied';
  }
  return text === target.beforeText ? 'reverted' : 'conflict';
}

export function invertModelRun(model: ProjectModel, runIndex: number) {
  for (const target of model.patchRuns[runIndex]) {
    const payload = model.payloads.find(({ id }) => id === target.payloadId);
    if (payload?.text === target.afterText) {
      setPayloadText(model, payload, target.beforeText);
    }
  }
}

export function addModelSnapshot(model: ProjectModel, label: string) {
  model.snapshots.unshift({ label, ...copyInputs(model) });
}

export function restoreModelSnapshot(model: ProjectModel, snapshotIndex: number) {
  const restoredInputs = copyInputs(model.snapshots[snapshotIndex]);
  const currentText = JSON.stringify(copyInputs(model));
  if (!model.snapshots.some(snapshot => JSON.stringify(copyInputs(snapshot)) === currentText)) {
    addModelSnapshot(model, 'Before restore');
  }
  Object.assign(model, restoredInputs, { isStale: true });
}

export function replayModel(model: ProjectModel) {
  function getVerdict(text: string) {
    const match = AMOUNT.exec(text);
    if (match === null) {
      return 'parse_error';
    }
    return Number(match[2]) >= model.minimum ? 'stable' : 'regression';
  }
  model.verdicts = model.payloads.map(({ id, fileName, text }) => ({
    id,
    fileName,
    verdict: getVerdict(text),
  }));
  model.isStale = false;
}

/** A result has its payload's current name, and keeps the last one once the payload is deleted. */
export function updateResultNames({ payloads, verdicts }: ProjectModel) {
  verdicts?.forEach(result => {
    result.fileName = payloads.find(({ id }) => id === result.id)?.fileName ?? result.fileName;
  });
}
