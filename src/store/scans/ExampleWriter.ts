import { concatenateBytes } from '../../formats/concatenateBytes';
import type { RecordPosition } from '../../models/scan';
import type { TalliedExample } from '../../models/scanTally';
import type { ThunkContext } from '../core/createThunkContext';
import { convertFileError, deleteLocalFiles } from '../files/localFiles';
import type { ScanExample, ScanExamples } from '../state/scanSlice';

const FILE_NAME = 'scan-examples';

/** Copies a scan's examples to a temporary file, so that the scanned file need not be kept. */
export class ExampleWriter {
  private readonly context: ThunkContext;
  private readonly examplesByPosition = new Map<RecordPosition, ScanExample>();
  private path: string | null = null;
  private sizeBytes = 0;

  constructor(context: ThunkContext) {
    this.context = context;
  }

  async appendExamples(examples: TalliedExample[]): Promise<void> {
    if (examples.length === 0) {
      return;
    }
    const { fileService } = this.context;
    try {
      this.path ??= await fileService.createTemporaryFile(FILE_NAME);
      await fileService.appendFile(this.path, concatenateBytes(examples.map(({ bytes }) => bytes)));
    } catch (error) {
      throw convertFileError(error, { code: 'fileUnwritable', fileName: FILE_NAME });
    }
    for (const { position, address, bytes } of examples) {
      const range = { offset: this.sizeBytes, length: bytes.length };
      this.examplesByPosition.set(position, { ...address, name: position.name, range });
      this.sizeBytes += bytes.length;
    }
  }

  /** Lists the written examples in the order of `positions`. The caller then owns the file. */
  takeExamples(positions: RecordPosition[]): ScanExamples | undefined {
    const items = positions.flatMap(position => this.examplesByPosition.get(position) ?? []);
    if (items.length === 0) {
      return undefined;
    }
    const file = { name: FILE_NAME, path: this.path, sizeBytes: this.sizeBytes };
    this.path = null;
    return { file, items, added: null };
  }

  /** Does nothing once the examples have been taken. */
  deleteFile(): Promise<void> {
    return deleteLocalFiles(this.context, [{ path: this.path }]);
  }
}
