import { findUnusedName } from '../../src/models/names';

/** A plain in-memory account of one project. Every payload is `{"amount": N}` or does not parse. */
export type ModelPayload = {
  id: string;
  fileName: string;
  text: string;
  exchange?: object;
  assignment?: object;
};

/** The only change that two of the model's schemas can have is that of the minimum. */
type ModelAcceptance = { change: string; reason: string; acceptedAt: string };

type ModelInputs = {
  payloads: ModelPayload[];
  baselineMinimum: number;
  minimum: number;
  role: string;
  acceptances: ModelAcceptance[];
  note: string;
};

type ModelVerdict = { id: string; fileName: string; verdict: string };

type ModelTarget = { payloadId: string; beforeText: string; afterText: string; hasFailed: boolean };

export type ProjectModel = ModelInputs & {
  /** The newest comes first, in each list. `regressionCount` is null without an outcome. */
  snapshots: (ModelInputs & { label: string; regressionCount: number | null })[];
  pastRuns: ModelVerdict[][];
  patchRuns: ModelTarget[][];
  isStale: boolean;
  /** Null before the first replay. */
  verdicts: ModelVerdict[] | null;
};

const AMOUNT = /^(\s*\{\s*"amount":\s*)(\d+)(.*\}\s*)$/s;

export function createSchemaText(minimum: number) {
  return `{"properties":{"amount":{"minimum":${minimum}}}}`;
}

function copyInputs(inputs: ModelInputs): ModelInputs {
  const { baselineMinimum, minimum, role, acceptances, note } = inputs;
  const payloads = inputs.payloads.map(payload => ({ ...payload }));
  return { payloads, baselineMinimum, minimum, role, acceptances, note };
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

function countCurrentRegressions({ isStale, verdicts }: ProjectModel) {
  return isStale || verdicts === null
    ? null
    : verdicts.filter(({ verdict }) => verdict === 'regression').length;
}

export function addModelSnapshot(model: ProjectModel, label: string) {
  const regressionCount = countCurrentRegressions(model);
  model.snapshots.unshift({ label, regressionCount, ...copyInputs(model) });
}

function addModelBackup(model: ProjectModel, label: string) {
  const currentText = JSON.stringify(copyInputs(model));
  const identical = model.snapshots.find(
    snapshot => JSON.stringify(copyInputs(snapshot)) === currentText,
  );
  if (identical === undefined) {
    addModelSnapshot(model, label);
  } else {
    identical.regressionCount ??= countCurrentRegressions(model);
  }
}

export function restoreModelSnapshot(model: ProjectModel, snapshotIndex: number) {
  const restoredInputs = copyInputs(model.snapshots[snapshotIndex]);
  addModelBackup(model, 'Before restore');
  Object.assign(model, restoredInputs, { isStale: true });
}

export function promoteModel(model: ProjectModel) {
  const usedLabels = model.snapshots.map(({ label }) => label);
  addModelBackup(model, findUnusedName('Before new baseline', usedLabels, 60));
  Object.assign(model, {
    baselineMinimum: model.minimum,
    acceptances: [],
    note: '',
    isStale: true,
  });
}

export function replayModel(model: ProjectModel) {
  function getVerdict(text: string) {
    const match = AMOUNT.exec(text);
    if (match === null) {
      return 'parse_error';
    }
    const passesCandidate = Number(match[2]) >= model.minimum;
    if (Number(match[2]) >= model.baselineMinimum) {
      return passesCandidate ? 'stable' : 'regression';
    }
    return passesCandidate ? 'recovered' : 'still_failing';
  }
  if (model.verdicts !== null) {
    model.pastRuns = [model.verdicts, ...model.pastRuns].slice(0, 19);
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
