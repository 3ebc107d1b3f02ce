import { FailureError } from '../../models/failure';
import { createQueryThunk } from '../core/createAppThunk';

export const copyText = createQueryThunk('clipboard/copyText', (text: string, { extra }) =>
  extra.clipboard.writeText(text).catch(() => {
    throw new FailureError({ code: 'clipboardUnwritable' });
  }),
);

export const readClipboardText = createQueryThunk(
  'clipboard/readClipboardText',
  (_argument: void, { extra }) => extra.clipboard.readText(),
);
