import type { FieldSurvey } from '../engine/fields/types';

/**
 * A FieldSurvey as JSON, or null before the first chunk. The main thread only passes it on, which
 * for a string does not visit each of its values.
 */
export type Survey = { surveyText: string | null };

export function parseSurvey({ surveyText }: Survey): FieldSurvey {
  return surveyText === null ? [] : JSON.parse(surveyText);
}
