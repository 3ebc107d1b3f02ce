import { showToast } from '../../../Components/feedback/Toast';
import { truncateMiddle } from '../../../Components/formatters/truncateMiddle';
import type { KeywordProfile, Role } from '../../../engine/schema/types';
import type { ProjectSchemaOptions } from '../../../models/schemaOptions';
import {
  setAnnotationKeyword,
  updateSchemaOptions,
} from '../../../store/schemas/updateSchemaOptions';
import { useRunAction } from '../../shared/actions/useRunAction';
import { useProject } from '../../shared/queries/workspaceHooks';

type SchemaOptionsEditor = ProjectSchemaOptions & {
  setRole(role: Role): void;
  setProfile(profile: KeywordProfile): void;
  setChecksFormats(checksFormats: boolean): void;
  markKeyword(keyword: string): void;
  unmarkKeyword(keyword: string): void;
};

const MAX_KEYWORD_LENGTH = 40;

export function useSchemaOptions(): SchemaOptionsEditor {
  const runAction = useRunAction();
  const { id: projectId, schemaOptions } = useProject();

  async function markKeyword(keyword: string): Promise<void> {
    if ((await runAction(setAnnotationKeyword({ projectId, keyword, isAnnotation: true }))).ok) {
      const name = truncateMiddle(keyword, MAX_KEYWORD_LENGTH);
      showToast(`“${name}” is now ignored. Undo this in Keyword profile.`);
    }
  }

  return {
    ...schemaOptions,
    setRole: role => runAction(updateSchemaOptions({ projectId, role })),
    setProfile: profile => runAction(updateSchemaOptions({ projectId, profile })),
    setChecksFormats: checksFormats => runAction(updateSchemaOptions({ projectId, checksFormats })),
    markKeyword,
    unmarkKeyword: keyword =>
      runAction(setAnnotationKeyword({ projectId, keyword, isAnnotation: false })),
  };
}
