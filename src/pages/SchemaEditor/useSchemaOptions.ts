import type { KeywordProfile } from '../../engine/schema/types';
import type { ProjectSchemaOptions } from '../../models/project';
import { setAnnotationKeyword } from '../../store/schemas/setAnnotationKeyword';
import { updateSchemaOptions } from '../../store/schemas/updateSchemaOptions';
import { useRunAction } from '../hooks/useRunAction';
import { useWorkspace } from '../hooks/useWorkspace';

type SchemaOptionsEditor = ProjectSchemaOptions & {
  setProfile(profile: KeywordProfile): void;
  markKeyword(keyword: string): void;
  unmarkKeyword(keyword: string): void;
};

export function useSchemaOptions(): SchemaOptionsEditor {
  const runAction = useRunAction();
  const { id: projectId, schemaOptions } = useWorkspace().project;
  return {
    ...schemaOptions,
    setProfile: profile => runAction(updateSchemaOptions({ projectId, profile })),
    markKeyword: keyword =>
      runAction(setAnnotationKeyword({ projectId, keyword, isAnnotation: true })),
    unmarkKeyword: keyword =>
      runAction(setAnnotationKeyword({ projectId, keyword, isAnnotation: false })),
  };
}
