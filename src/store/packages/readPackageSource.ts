import type { Database } from '../../database/createDatabase';
import { listPayloads } from '../../database/payloadRepository';
import { readProject } from '../../database/projectRepository';
import { readCurrentSchemaPairReference } from '../../database/readCurrentSchemaPairReference';
import { listRecipes } from '../../database/recipeRepository';
import { readReview } from '../../database/reviewRepository';
import { readScan } from '../../database/scanRepository';
import { readSchemaOrigins } from '../../database/schemaRepository';
import type { PackagedPayload, PackagedProject } from '../../formats/package/encodeRecords';
import { encodeSchemaOrigins } from '../../formats/package/schemaOrigins';
import type { RecipeList } from '../../models/recipe';
import { getPackagedBreaks } from '../../models/storedScan';

/** What a package holds besides the schemas. */
export type PackageSource = {
  project: PackagedProject;
  payloads: PackagedPayload[];
  /** The text of each of `payloads`, when they are not the stored ones. */
  unstoredTexts?: Uint8Array[];
  recipeList: RecipeList;
  /** The snapshots and the patch runs. */
  includesHistory: boolean;
};

/** Reads the whole project. */
export async function readPackageSource(
  database: Database,
  projectId: string,
): Promise<PackageSource> {
  return {
    project: {
      ...(await readProject(database, projectId)),
      schemaOrigins: encodeSchemaOrigins(await readSchemaOrigins(database, projectId)),
      review: await readReview(database, projectId),
      scan: getPackagedBreaks(
        await readScan(database, projectId),
        await readCurrentSchemaPairReference(database, projectId),
      ),
    },
    payloads: await listPayloads(database, projectId),
    recipeList: await listRecipes(database, projectId),
    includesHistory: true,
  };
}
