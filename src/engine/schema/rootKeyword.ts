/** Stands for the keyword of a problem or an error that concerns the schema as a whole. */
export const ROOT_KEYWORD = 'schema';
