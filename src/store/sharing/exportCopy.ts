import { readProject } from '../../database/projectRepository';
import { readCurrentSchemaPairReference } from '../../database/readCurrentSchemaPairReference';
import { createSafeFileName } from '../../formats/createSafeFileName';
import { PACKAGE_EXTENSION } from '../../formats/package/layout';
import { matchAcceptances, type Review } from '../../models/acceptance';
import { type CopyExample, getExampleCopyName } from '../../models/sharing';
import { createTextContent } from '../content/createContent';
import { createActionThunk } from '../core/createAppThunk';
import type { ThunkContext } from '../core/createThunkContext';
import { prepareDiff } from '../diff/prepareDiff';
import type { FileExport } from '../files/exportFile';
import type { Job } from '../jobs/runJob';
import { exportPackage } from '../packages/exportPackage';
import { type PackageSource, readPackageSource } from '../packages/readPackageSource';

/** With a zip's type, some receivers would change the extension. */
const PACKAGE_MIME_TYPE = 'application/octet-stream';

type CopyExport = {
  projectId: string;
  kind: FileExport['destination']['kind'];
  /** The examples are those that the user has seen. */
  payloads: 'all' | CopyExample[];
  includesRecipes: boolean;
  includesReviewTexts: boolean;
};

function removeReviewTexts({ acceptances }: Review): Review {
  return { acceptances: acceptances.map(acceptance => ({ ...acceptance, reason: '' })), note: '' };
}

/** An acceptance whose change has lapsed or is gone covers nothing, and quotes an earlier schema. */
async function removeOutdatedAcceptances(
  context: ThunkContext,
  job: Job,
  projectId: string,
  review: Review,
): Promise<Review> {
  if (review.acceptances.length === 0) {
    return review;
  }
  const schemaPair = await readCurrentSchemaPairReference(context.database, projectId);
  const { rows } = await prepareDiff(context, schemaPair, { reportProgress: job.throwIfCancelled });
  const states = matchAcceptances(rows, review);
  const acceptedRows = rows.filter((_, index) => states[index].status === 'accepted');
  const identities = new Set(acceptedRows.map(row => row.identity));
  const acceptances = review.acceptances.filter(({ identity }) => identities.has(identity));
  return { ...review, acceptances };
}

function packageExamples(
  context: ThunkContext,
  examples: CopyExample[],
): Pick<PackageSource, 'payloads' | 'unstoredTexts'> {
  const updatedAt = context.clock.getIsoTimestamp();
  const contents = examples.map(({ text }) => createTextContent(context, text));
  return {
    payloads: examples.map(({ fileName, address }, index) => ({
      id: context.idGenerator.generateId(),
      fileName,
      sha256: contents[index].sha256,
      sizeBytes: contents[index].bytes.length,
      updatedAt,
      ...address,
    })),
    unstoredTexts: contents.map(({ bytes }) => bytes),
  };
}

/** It names each member that it takes, so that what packages gain later stays out of a copy. */
async function readCopySource(
  context: ThunkContext,
  job: Job,
  copy: CopyExport,
): Promise<PackageSource> {
  const projectSource = await readPackageSource(context.database, copy.projectId);
  const { name, createdAt, schemaOptions, schemaOrigins, scan } = projectSource.project;
  const review = await removeOutdatedAcceptances(
    context,
    job,
    copy.projectId,
    projectSource.project.review,
  );
  return {
    project: {
      name: copy.payloads === 'all' ? name : getExampleCopyName(name),
      createdAt,
      schemaOptions,
      schemaOrigins: copy.payloads === 'all' ? schemaOrigins : undefined,
      review: copy.includesReviewTexts ? review : removeReviewTexts(review),
      scan,
    },
    ...(copy.payloads === 'all'
      ? { payloads: projectSource.payloads }
      : packageExamples(context, copy.payloads)),
    recipeList: copy.includesRecipes ? projectSource.recipeList : { recipes: [], current: null },
    includesHistory: false,
  };
}

export const exportCopy = createActionThunk('sharing/exportCopy', async (copy: CopyExport, api) => {
  const { projectId, kind } = copy;
  const { name } = await readProject(api.extra.database, projectId);
  const fileName = `${createSafeFileName(name)} copy.${PACKAGE_EXTENSION}`;
  const outcome = await exportPackage(api, {
    jobKind: 'exportCopy',
    projectId,
    fileName,
    destination: kind === 'save' ? { kind } : { kind, mimeType: PACKAGE_MIME_TYPE },
    readSource: job => readCopySource(api.extra, job, copy),
  });
  return { fileName, outcome };
});
