import { formatNameList } from '../../../Components/formatters/formatNameList';
import { OPENAPI_DRAFTS } from '../../../engine/schema/document/drafts';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import type { PendingImport, RootChoice } from '../../../store/state/schemaImportTypes';

function formatBaseNames(names: string[]): string {
  return formatNameList(names.map(name => name.slice(name.lastIndexOf('/') + 1)));
}

export function describeImportSource(pendingImport: PendingImport): string {
  return pendingImport.kind === 'openApi'
    ? OPENAPI_DRAFTS[pendingImport.version]
    : formatQuantity(pendingImport.names.length, 'file');
}

/** `names` are the selected names as they are shown. */
export function describeRoots(
  { pendingImport, selectedNames }: RootChoice,
  names = selectedNames,
): { title: string; subtitle: string } {
  if (pendingImport.kind === 'openApi') {
    return names.length === 0
      ? { title: 'Whole API', subtitle: 'Every operation' }
      : { title: names[0], subtitle: 'Component' };
  }
  const { apiNames } = pendingImport;
  if (names.length === 0) {
    return { title: 'Choose a description', subtitle: formatBaseNames(apiNames) };
  }
  if (names.length === 1) {
    const isApi = apiNames.includes(selectedNames[0]);
    return { title: names[0], subtitle: isApi ? 'Whole API' : 'Root schema' };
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
