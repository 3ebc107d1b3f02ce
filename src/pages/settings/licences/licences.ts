import licenceData from './licenceData.json';

export type Licence = {
  group: string;
  name: string;
  /** An SPDX expression. */
  licenceId: string;
  /** Indexes into the paragraphs that all licences share. */
  paragraphIndexes: number[];
};

/** In display order. scripts/buildLicenceData.mjs generates the data. */
export const LICENCES: Licence[] = licenceData.licences;

export function getLicenceParagraphs({ paragraphIndexes }: Licence): string[] {
  return paragraphIndexes.map(index => licenceData.paragraphs[index]);
}
