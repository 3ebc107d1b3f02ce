// Built into Hermes, and absent from React Native's type declarations.

declare class TextEncoder {
  encode(text: string): Uint8Array;
}

declare class TextDecoder {
  constructor(label?: string, options?: { fatal?: boolean; ignoreBOM?: boolean });
  decode(bytes: Uint8Array): string;
}

interface String {
  isWellFormed(): boolean;
  toWellFormed(): string;
}
