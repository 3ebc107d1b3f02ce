import * as v from 'valibot';

const BodySchema = v.object({
  mimeType: v.nullish(v.string(), ''),
  text: v.nullish(v.string(), ''),
  encoding: v.nullish(v.string(), ''),
  params: v.optional(v.fallback(v.array(v.unknown()), []), []),
});

const QueryParameterSchema = v.object({ name: v.string(), value: v.nullish(v.string(), '') });

// Parsing drops every member that is not listed here, such as headers and cookies.
const EntrySchema = v.object({
  request: v.object({
    method: v.pipe(v.string(), v.regex(/^[\w-]{1,20}$/), v.toUpperCase()),
    url: v.string(),
    queryString: v.fallback(v.array(QueryParameterSchema), []),
    postData: v.nullish(BodySchema),
  }),
  response: v.nullish(v.object({ status: v.number(), content: v.nullish(BodySchema) })),
});

export type HarBody = v.InferOutput<typeof BodySchema>;

export type QueryParameter = v.InferOutput<typeof QueryParameterSchema>;

export type HarEntry = v.InferOutput<typeof EntrySchema>;

/** Returns null when `text` is not an entry of HAR 1.2. */
export function parseHarEntry(text: string): HarEntry | null {
  try {
    return v.parse(EntrySchema, JSON.parse(text));
  } catch {
    return null;
  }
}
