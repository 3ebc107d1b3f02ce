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

/** `schemas` is the result of `getSchemasKey`, or null once a package has left the scan out. */
type ModelScan = {
  schemas: string | null;
  regressionCount: number;
  baselineMinimum: number;
  minimum: number;
};

export type ProjectModel = ModelInputs & {
  /** The newest comes first, in each list. `regressionCount` is null without an outcome. */
  snapshots: (ModelInputs & {
    label: string;
    regressionCount: number | null;
    headline: string | null;
  })[];
  pastRuns: ModelVerdict[][];
  patchRuns: ModelTarget[][];
  isStale: boolean;
  scan: ModelScan | null;
  /** The app's own, as of the last command. Null without a current replay. */
  headline: string | null;
  /** The result of `getSchemasKey` at the latest replay. */
  replayedSchemas: string | null;
  /** Null before the first replay. */
  verdicts: ModelVerdict[] | null;
};

const AMOUNT = /^(\s*\{\s*"amount":\s*)(\d+)(.*\}\s*)$/s;

export function createSchemaText(minimum: number) {
  return `{"properties":{"amount":{"minimum":${minimum}}}}`;
}

export function getSchemasKey({ baselineMinimum, minimum, role }: ModelInputs) {
  return `${baselineMinimum} to ${minimum}, ${role}`;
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

/** A recorded outcome has no verdict counts when a scan counted toward it. */
function countCurrentRegressions({ isStale, verdicts, scan, replayedSchemas }: ProjectModel) {
  if (isStale || verdicts === null) {
    return null;
  }
  return scan?.schemas === replayedSchemas
    ? 0
    : verdicts.filter(({ verdict }) => verdict === 'regression').length;
}

export function addModelSnapshot(model: ProjectModel, label: string) {
  const regressionCount = countCurrentRegressions(model);
  model.snapshots.unshift({
    label,
    regressionCount,
    headline: model.headline,
    ...copyInputs(model),
  });
}

function addModelBackup(model: ProjectModel, label: string) {
  const currentText = JSON.stringify(copyInputs(model));
  const identical = model.snapshots.find(
    snapshot =>
      JSON.stringify(copyInputs(snapshot)) === currentText &&
      (!snapshot.headline || !model.headline || snapshot.headline === model.headline),
  );
  if (identical === undefined) {
    addModelSnapshot(model, label);
  } else {
    identical.regressionCount ??= countCurrentRegressions(model);
    identical.headline ??= model.headline;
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
  model.replayedSchemas = getSchemasKey(model);
}

export function scanModel(model: ProjectModel, amounts: number[]) {
  const { baselineMinimum, minimum } = model;
  if (model.isStale || model.verdicts === null) {
    replayModel(model);
  }
  const regressions = amounts.filter(amount => amount >= baselineMinimum && amount < minimum);
  model.scan = {
    schemas: getSchemasKey(model),
    regressionCount: regressions.length,
    baselineMinimum,
    minimum,
  };
}

/** What the latest run's findings have of the scan. */
export function describeModelScan({ scan, verdicts, replayedSchemas }: ProjectModel) {
  if (scan === null || verdicts === null) {
    return null;
  }
  const status = scan.schemas === replayedSchemas ? 'counted' : 'outdated';
  return `${scan.schemas === null ? 'omitted' : status}: ${scan.regressionCount}`;
}

/** A package holds no replay, and a scan's count unless its candidate became the baseline without a swap. */
export function packageModel(model: ProjectModel) {
  const { scan, baselineMinimum, minimum } = model;
  const isDropped =
    scan === null ||
    (scan.schemas !== null && scan.minimum === baselineMinimum && scan.baselineMinimum !== minimum);
  Object.assign(model, { verdicts: null, pastRuns: [], isStale: false });
  model.scan = isDropped ? null : { ...scan, schemas: null };
}

/** A result has its payload's current name, and keeps the last one once the payload is deleted. */
export function updateResultNames({ payloads, verdicts }: ProjectModel) {
  verdicts?.forEach(result => {
    result.fileName = payloads.find(({ id }) => id === result.id)?.fileName ?? result.fileName;
  });
}
