export type Progress = { completedCount: number; totalCount: number };

export const NO_PROGRESS: Progress = { completedCount: 0, totalCount: 0 };
