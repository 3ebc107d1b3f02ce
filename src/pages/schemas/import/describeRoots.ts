import { formatNameList } from '../../../Components/formatters/formatNameList';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import type { PendingImport } from '../../../store/state/schemaImportTypes';

function formatBaseNames(names: string[]): string {
  return formatNameList(names.map(name => name.slice(name.lastIndexOf('/') + 1)));
}

export function describeImportSource(pendingImport: PendingImport): string {
  return pendingImport.kind === 'openApi'
    ? `OpenAPI ${pendingImport.version}`
    : formatQuantity(pendingImport.names.length, 'file');
}

export function describeRoots(
  kind: PendingImport['kind'],
  names: string[],
): { title: string; subtitle: string } {
  if (names.length === 0) {
    return { title: 'Choose a component', subtitle: 'One schema of the description is compared' };
  }
  if (names.length === 1) {
    return { title: names[0], subtitle: kind === 'openApi' ? 'Component' : 'Root schema' };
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
