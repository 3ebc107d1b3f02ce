const IS_FULL_PROFILE = `json_extract(schemaOptions, '$.profile') = 'full'`;

/** Version 4 adds the `checksFormats` option and turns it on. Only the full profile is affected. */
export const FORMAT_CHECKS = [
  `UPDATE Project SET schemaOptions = json_set(schemaOptions, '$.checksFormats', json('true'))`,
  `UPDATE Snapshot SET schemaOptions = json_set(schemaOptions, '$.checksFormats', json('true'))`,

  // A stored run of the full profile did not check formats, and its report must say so.
  `UPDATE ReplayRun SET schemaOptions = json_set(schemaOptions, '$.checksFormats',
    json(iif(${IS_FULL_PROFILE}, 'false', 'true')))`,
  `UPDATE Project SET replayStale = 1
    WHERE ${IS_FULL_PROFILE} AND id IN (SELECT projectId FROM ReplayRun WHERE isVisible)`,
];
