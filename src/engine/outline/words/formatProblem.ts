import type { UnsupportedKeyword } from '../../schema/types';

export function formatProblem({ keyword, reason }: UnsupportedKeyword): string {
  return `Fails closed at “${keyword}”: ${reason}`;
}
