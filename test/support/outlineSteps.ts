import { loadSide } from '../../src/engine/api/loadSide';
import { planEdit } from '../../src/engine/outline/editing/planEdit';
import { readEntryDetails } from '../../src/engine/outline/editing/readEntryDetails';
import { getOutline } from '../../src/engine/outline/getOutline';
import { listOutlineRows } from '../../src/engine/outline/rows/listOutlineRows';
import { applyEdit } from '../../src/engine/patch/applyEdit';

export const DRAFT_04 = 'http://json-schema.org/draft-04/schema#';
export const DRAFT_07 = 'http://json-schema.org/draft-07/schema#';
export const OPENAPI_3_0 = 'https://spec.openapis.org/oas/v3.0#schema-object';

function getText(schema) {
  return typeof schema === 'string' ? schema : JSON.stringify(schema);
}

export function loadOutline(schema, profile = 'full') {
  return getOutline(loadSide(getText(schema), { profile }));
}

/** Lists the rows, after `depth` rounds of expanding every row that has children. */
export function listRows(outline, { depth = 0, searchText = '', ...options } = {}) {
  const { groupName = null, markChanges = null, savedOutline = null } = options;
  const request = { expansions: [], searchText, groupName };
  for (let round = 0; ; round++) {
    const { rows } = listOutlineRows(outline, request, { markChanges, savedOutline });
    if (round === depth) {
      return rows;
    }
    request.expansions = rows
      .filter(row => row.isExpanded !== undefined)
      .map(({ key }) => ({ key, childCount: 200 }));
  }
}

/** One line for each row, indented by its depth. */
export function formatRows(rows) {
  return rows.map(({ depth, name, typeText, details }) =>
    '  '.repeat(depth).concat([name, typeText, ...details].filter(Boolean).join(' | ')),
  );
}

export function readDetails(schema, key) {
  return readEntryDetails(loadOutline(schema), key);
}

/** Returns the edited text, or the reason of the refusal. */
export function editSchema(schema, edit, profile = 'full') {
  const text = getText(schema);
  const load = source => loadOutline(source, profile);
  const plan = planEdit({ text, outline: load(text), loadOutline: load }, edit);
  return plan.ok ? { text: applyEdit(text, plan.operations).resultText } : { reason: plan.reason };
}
