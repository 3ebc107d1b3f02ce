import { FailureError } from '../../models/failure';
import { createAppThunk } from '../core/createAppThunk';

export const copyText = createAppThunk('clipboard/copyText', (text: string, { extra }) =>
  extra.clipboard.writeText(text).catch(() => {
    throw new FailureError({ code: 'clipboardUnwritable' });
  }),
);

export const readClipboardText = createAppThunk(
  'clipboard/readClipboardText',
  (_argument: void, { extra }) => extra.clipboard.readText(),
);
