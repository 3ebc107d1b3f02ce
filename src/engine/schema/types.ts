export type KeywordProfile = 'subset' | 'full';

export type SchemaOptions = {
  profile: KeywordProfile;
  annotationKeywords?: string[];
  /** Makes `format` an assertion. The subset profile refuses that keyword either way. */
  checksFormats?: boolean;
  /** Incoming when omitted. An API project ignores it: there a role follows from the location. */
  role?: Role;
};

export type SchemaPair = SchemaOptions & { baselineText: string; candidateText: string };

export type SchemaSide = 'baseline' | 'candidate';

/** A member name or an array index. */
export type ChildKey = string | number;

/** One reason why a schema fails closed. */
export type UnsupportedKeyword = {
  /** The location of the keyword in the schema document, such as `/dependentSchemas`. */
  pointer: string;
  keyword: string;
  /** Text for users. */
  reason: string;
  /** The project setting that removes this entry, if one does. */
  remedy: 'fullProfile' | 'annotationKeyword' | null;
};

/** Incoming payloads must pass the candidate. Outgoing ones must suit readers of the baseline. */
export type Role = 'incoming' | 'outgoing' | 'both';

/** The role of one message, which travels in one direction. */
export type MessageRole = Exclude<Role, 'both'>;

export type OpenApiVersion = '2.0' | '3.0' | '3.1' | '3.2';

export type MessageKind = 'request' | 'response';
