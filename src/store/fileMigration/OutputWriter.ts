import { getNameStem, removeGzipExtension } from '../../formats/capture/fileNames';
import { createSafeFileName } from '../../formats/createSafeFileName';
import type { FailureError } from '../../models/failure';
import { OUTPUT_KINDS, type OutputKind } from '../../models/fileMigration';
import type { ThunkContext } from '../core/createThunkContext';
import { convertFileError, deleteLocalFiles } from '../files/localFiles';
import type { MigrationOutputs } from '../state/fileMigrationSlice';

/** Appends to the three temporary files of a migration. */
export class OutputWriter {
  private readonly context: ThunkContext;
  private readonly nameStem: string;
  private outputs: Partial<MigrationOutputs> = {};
  private writeError: FailureError | null = null;

  constructor(context: ThunkContext, sourceName: string) {
    this.context = context;
    this.nameStem = createSafeFileName(getNameStem(removeGzipExtension(sourceName)));
  }

  async appendOutputs(bytesByKind: Record<OutputKind, Uint8Array>): Promise<void> {
    if (OUTPUT_KINDS.every(kind => bytesByKind[kind].length === 0)) {
      return;
    }
    const { fileService } = this.context;
    for (const kind of OUTPUT_KINDS) {
      const name = `${this.nameStem}-${kind}.jsonl`;
      try {
        const file = (this.outputs[kind] ??= {
          name,
          path: await fileService.createTemporaryFile(name),
          sizeBytes: 0,
        });
        await fileService.appendFile(file.path, bytesByKind[kind]);
        file.sizeBytes += bytesByKind[kind].length;
      } catch (error) {
        this.writeError = convertFileError(error, { code: 'fileUnwritable', fileName: name });
        throw this.writeError;
      }
    }
  }

  /**
   * The caller then owns the files. Returns null if nothing was appended, and throws after a failed
   * write, which leaves files whose lines no longer correspond.
   */
  takeOutputs(): MigrationOutputs | null {
    if (this.writeError !== null) {
      throw this.writeError;
    }
    const { migrated, inverses, unchanged } = this.outputs;
    this.outputs = {};
    return migrated && inverses && unchanged ? { migrated, inverses, unchanged } : null;
  }

  /** Does nothing once the files have been taken. */
  deleteFiles(): Promise<void> {
    return deleteLocalFiles(this.context, Object.values(this.outputs));
  }
}
