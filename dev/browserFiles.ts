/** Long enough for the browser to start reading the object URL. */
const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Resolves to an empty array when the user cancels. */
export function showFilePicker(allowsMultiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = allowsMultiple;
  input.hidden = true;
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

export function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_TIMEOUT_MS);
}

/** Returns the function that unsubscribes. */
export function subscribeToDroppedFiles(onFiles: (files: File[]) => void): () => void {
  const controller = new AbortController();
  const options = { signal: controller.signal };
  window.addEventListener('dragover', event => event.preventDefault(), options);
  window.addEventListener(
    'drop',
    event => {
      const files = Array.from(event.dataTransfer?.files ?? []);
      if (files.length > 0) {
        event.preventDefault();
        onFiles(files);
      }
    },
    options,
  );
  return () => controller.abort();
}
