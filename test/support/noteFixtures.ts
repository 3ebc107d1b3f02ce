/** Declaring `note` is Safe, until a payload has one that is no string. */
export const NOTE_SCHEMAS = {
  baseline: '{"type":"object"}',
  candidate: '{"type":"object","properties":{"note":{"type":"string"}}}',
};

/** Two regressions of NOTE_SCHEMAS, and a stable payload. */
export const NOTE_LINES = '{"note":1}\n{"note":"a"}\n{"note":2}\n';
