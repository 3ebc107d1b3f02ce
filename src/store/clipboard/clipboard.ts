import { createQueryThunk } from '../createAppThunk';

export const copyText = createQueryThunk('clipboard/copyText', async (text: string, { extra }) =>
  extra.clipboard.writeText(text),
);

export const readClipboardText = createQueryThunk(
  'clipboard/readClipboardText',
  (_argument: void, { extra }) => extra.clipboard.readText(),
);
