import type { Failure } from '../../models/failure';
import type { LocalFile } from '../../services/FileService';

export type { LocalFile };

/** An `archive` is a zip of payloads or schemas. `yaml` is a schema or an OpenAPI description. */
export type OpenedFileKind = 'package' | 'json' | 'capture' | 'archive' | 'yaml';

export type UsableFile = { kind: OpenedFileKind; file: LocalFile };

/** JSON files that were sent together form one group. Any other group has one file. */
export type FileGroup = { kind: OpenedFileKind; files: LocalFile[] };

/** What another app opened in this one. An unusable file's copy is already deleted. */
export type OpenedFile = { id: string } & (FileGroup | { kind: 'unusable'; failure: Failure });
