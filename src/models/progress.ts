export type Progress = { completedCount: number; totalCount: number };
