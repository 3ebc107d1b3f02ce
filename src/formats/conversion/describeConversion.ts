import { formatQuantity } from '../../models/formatCount';
import { getSourceFormat, type SourceFormat } from './sourceFormat';

const SOURCE_FORMATS: SourceFormat[] = ['YAML', 'JSONC'];

/** For example "2 YAML files and 1 JSONC file converted to JSON". Null when none is converted. */
export function describeConversion(fileNames: string[]): string | null {
  const formats = fileNames.map(getSourceFormat);
  const quantities = SOURCE_FORMATS.flatMap(format => {
    const fileCount = formats.filter(candidate => candidate === format).length;
    return fileCount === 0 ? [] : [formatQuantity(fileCount, `${format} file`)];
  });
  return quantities.length === 0 ? null : `${quantities.join(' and ')} converted to JSON`;
}
