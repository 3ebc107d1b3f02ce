import { formatJsonFooter, formatJsonHeader, formatJsonResults } from './formatJsonReport';
import { formatMarkdownResults } from './formatMarkdownResults';
import { formatMarkdownFooter, formatMarkdownHeader } from './formatMarkdownReport';
import type { ReportFormat, ReportFormatter } from './types';

export const REPORT_FORMATTERS: Record<ReportFormat, ReportFormatter> = {
  markdown: {
    fileExtension: 'md',
    mimeType: 'text/markdown',
    listsStablePayloads: false,
    formatHeader: formatMarkdownHeader,
    formatResults: formatMarkdownResults,
    formatFooter: formatMarkdownFooter,
  },
  json: {
    fileExtension: 'json',
    mimeType: 'application/json',
    listsStablePayloads: true,
    formatHeader: formatJsonHeader,
    formatResults: formatJsonResults,
    formatFooter: formatJsonFooter,
  },
};
