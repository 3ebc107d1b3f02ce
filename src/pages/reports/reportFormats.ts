import type { ReportFormat } from '../../formats/report/types';

export const REPORT_FORMATS: { value: ReportFormat; label: string; description: string }[] = [
  { value: 'markdown', label: 'Markdown', description: 'For a pull request or a message' },
  { value: 'json', label: 'JSON', description: 'For scripts and archives' },
];
