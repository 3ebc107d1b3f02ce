import { compilePattern, type CompiledPattern } from '../pattern/compilePattern';

export type PatternCompiler = (source: string) => CompiledPattern;

/** Compiles each distinct pattern once. The cache holds at most the patterns of its schemas. */
export function createPatternCompiler(): PatternCompiler {
  const patterns = new Map<string, CompiledPattern>();
  return source => {
    const pattern = patterns.get(source) ?? compilePattern(source);
    patterns.set(source, pattern);
    return pattern;
  };
}
