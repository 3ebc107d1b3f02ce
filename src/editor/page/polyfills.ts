// The parser's fast paths need these two built-ins. Hermes has both, but WebKit has `hasOwn` only
// from 15.4 and `isWellFormed` from 16.4. The page's tsconfig.json rejects any other after ES2021.

declare global {
  interface ObjectConstructor {
    hasOwn(object: object, key: PropertyKey): boolean;
  }
  interface String {
    isWellFormed(): boolean;
  }
}

/** In Unicode mode, a surrogate pair is one code point outside this range. */
const LONE_SURROGATE = /[\ud800-\udfff]/u;

Object.hasOwn ??= (object, key) => Object.prototype.hasOwnProperty.call(object, key);

String.prototype.isWellFormed ??= function isWellFormed(this: string): boolean {
  return !LONE_SURROGATE.test(this);
};

export {};
