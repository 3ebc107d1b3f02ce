import type { Router } from '../../engine/api/createRouter';
import {
  loadDescription,
  type LoadedDescription,
  MESSAGE_KINDS,
} from '../../engine/api/loadDescription';
import type { OperationName } from '../../engine/api/types';
import { getValueAtPointer } from '../../engine/pointer/getValueAtPointer';
import type {
  MessageKind,
  OpenApiVersion,
  SchemaOptions,
  UnsupportedKeyword,
} from '../../engine/schema/types';
import { getUtf8Length } from '../../engine/text/textLength';
import { assertSize } from '../../formats/assertSize';
import type { BundledDescription } from '../../formats/description/bundleDescription';
import { FormatError } from '../../formats/FormatError';
import { LIMITS } from '../../models/limits';
import { listUnknownKeywords, type UnknownKeyword } from './listUnknownKeywords';

/** `message` is text for users, which names the location. */
type OperationFault = { operation: OperationName; message: string };

/** What an import shows of a description before it is stored. */
export type ApiSummary = {
  title: string | null;
  version: OpenApiVersion;
  operationCount: number;
  sizeBytes: number;
  unknownKeywords: UnknownKeyword[];
  /** How many operations fail closed for a cause that no option removes. */
  faultCount: number;
  /** The first of those operations, each with its first cause. */
  faults: OperationFault[];
  /** True when a reference to another file could not be resolved. */
  lacksFiles: boolean;
};

const MAX_LISTED_FAULTS = 50;

const PRESELECTED_OPTIONS = { profile: 'full', checksFormats: true } as const;

/** A description that is compared as a whole. The replay takes over what it has loaded. */
export class ImportedApi {
  readonly bundle: BundledDescription;
  private readonly sizeBytes: number;
  private loaded: LoadedDescription;
  private summary: ApiSummary | null = null;

  /** Throws FormatError when the description is too large, or its paths cannot be read at all. */
  constructor(bundle: BundledDescription, fileName: string) {
    this.bundle = bundle;
    this.sizeBytes = getUtf8Length(bundle.text);
    assertSize(`${fileName} as JSON`, this.sizeBytes, LIMITS.descriptionBytes);
    this.loaded = loadDescription(bundle.root, bundle.version, PRESELECTED_OPTIONS);
    const [fault] = this.loaded.description.faults;
    if (fault !== undefined) {
      throw new FormatError(this.describeFault(fault));
    }
  }

  /** Does one part of the work of `getSummary`. */
  loadSchemas(messageKind: MessageKind): void {
    this.loaded.getSchemas(messageKind);
  }

  getRouter(): Router {
    return this.loaded.findRoute;
  }

  getSummary(): ApiSummary {
    return (this.summary ??= this.createSummary());
  }

  /** Loads the parsed description again only if `options` give it another meaning. */
  getLoaded(options: SchemaOptions): LoadedDescription {
    const isEquivalent =
      options.checksFormats === PRESELECTED_OPTIONS.checksFormats &&
      this.getSummary().unknownKeywords.every(({ keyword }) =>
        options.annotationKeywords?.includes(keyword),
      );
    return isEquivalent
      ? this.loaded
      : loadDescription(this.bundle.root, this.bundle.version, options);
  }

  private describeFault({ pointer, reason }: UnsupportedKeyword): string {
    const { root, problemsByReference } = this.bundle;
    const value = getValueAtPointer(root, pointer);
    const problem = typeof value === 'string' ? problemsByReference.get(value) : undefined;
    return problem ?? `${pointer}: ${reason}`;
  }

  private createSummary(): ApiSummary {
    const { root, version, problemsByReference } = this.bundle;
    const unknownKeywords = listUnknownKeywords(
      MESSAGE_KINDS.flatMap(messageKind => this.loaded.getSchemas(messageKind).unsupported),
    );
    if (unknownKeywords.length > 0) {
      // The user decides on these separately, and they would hide the other faults.
      const annotationKeywords = unknownKeywords.map(({ keyword }) => keyword);
      this.loaded = loadDescription(root, version, { ...PRESELECTED_OPTIONS, annotationKeywords });
    }
    const { description, listFaults } = this.loaded;
    const faults = description.operations.flatMap(operation => {
      const [fault] = listFaults(operation);
      return fault ? { operation: operation.name, message: this.describeFault(fault) } : [];
    });
    return {
      title: description.title,
      version,
      operationCount: description.operations.length,
      sizeBytes: this.sizeBytes,
      unknownKeywords,
      faultCount: faults.length,
      faults: faults.slice(0, MAX_LISTED_FAULTS),
      lacksFiles: faults.length > 0 && problemsByReference.size > 0,
    };
  }
}
