import { formatBytes } from '../../../Components/formatters/formatBytes';

/** For example "orders.jsonl · 640 MB". */
export function formatFileLabel({ name, sizeBytes }: { name: string; sizeBytes: number }): string {
  return `${name} · ${formatBytes(sizeBytes)}`;
}
