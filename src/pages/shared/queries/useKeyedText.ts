import { nanoid } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import type { KeyedText } from '../../../store/core/runTextTask';

/** Gives each new `text` a key, which costs less than a fingerprint after every edit. */
export function useKeyedText(text: string): KeyedText {
  return useMemo(() => {
    const key = nanoid();
    return { key, text, toJSON: () => key };
  }, [text]);
}
