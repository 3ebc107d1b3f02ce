import { formatNameList } from '../../../Components/formatters/formatNameList';
import { OPENAPI_DRAFTS } from '../../../engine/schema/document/drafts';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import { getRootKind } from '../../../store/schemaImport/rootSelection';
import type { PendingImport, RootChoice } from '../../../store/state/schemaImportTypes';

function formatBaseNames(names: string[]): string {
  return formatNameList(names.map(name => name.slice(name.lastIndexOf('/') + 1)));
}

export function describeImportSource(pendingImport: PendingImport): string {
  return pendingImport.kind === 'openApi'
    ? OPENAPI_DRAFTS[pendingImport.version]
    : formatQuantity(pendingImport.names.length, 'file');
}

export const ROOT_KIND_LABELS = { api: 'Whole API', component: 'Component', schema: 'Root schema' };

/** `names` are the selected names as they are shown. */
export function describeRoots(
  { pendingImport, selectedNames }: RootChoice,
  names = selectedNames,
): { title: string; subtitle: string } {
  if (names.length === 0) {
    return pendingImport.kind === 'openApi'
      ? { title: ROOT_KIND_LABELS.api, subtitle: 'Every operation' }
      : { title: 'Choose a description', subtitle: formatBaseNames(pendingImport.apiNames) };
  }
  if (names.length === 1) {
    const subtitle = ROOT_KIND_LABELS[getRootKind(pendingImport, selectedNames[0])];
    return { title: names[0], subtitle };
  }
  return { title: `Union of ${formatCount(names.length)} roots`, subtitle: formatBaseNames(names) };
}

export function describeUnusedFiles(names: string[]): { title: string; message: string } {
  return {
    title: `${formatQuantity(names.length, 'file is', 'files are')} not compared`,
    message: `The root does not refer to ${formatBaseNames(names)}. Choose the roots to compare.`,
  };
}

export function describeMissingRoots(names: string[]): { title: string; message: string } {
  return {
    title: `${formatQuantity(names.length, 'earlier root is', 'earlier roots are')} missing`,
    message: `This version does not have ${formatBaseNames(names)}.`,
  };
}
