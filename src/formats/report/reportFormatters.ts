import { formatJsonFooter, formatJsonHeader, formatJsonResults } from './formatJsonReport';
import { formatMarkdownResults } from './formatMarkdownResults';
import { formatMarkdownFooter, formatMarkdownHeader } from './formatMarkdownSummary';
import type { ReportFormat, ReportFormatter } from './types';

export const REPORT_FORMATTERS: Record<ReportFormat, ReportFormatter> = {
  markdown: {
    fileExtension: 'md',
    mimeType: 'text/markdown',
    formatHeader: formatMarkdownHeader,
    formatResults: formatMarkdownResults,
    formatFooter: formatMarkdownFooter,
  },
  json: {
    fileExtension: 'json',
    mimeType: 'application/json',
    formatHeader: formatJsonHeader,
    formatResults: formatJsonResults,
    formatFooter: formatJsonFooter,
  },
};
