/** Version 2 stores what the outcome needs with each run, and each result's schema changes. */
export const RUN_FINDINGS = [
  `ALTER TABLE ReplayRun ADD COLUMN findings TEXT /* JSON */`,
  `ALTER TABLE ReplayRun ADD COLUMN changes TEXT NOT NULL DEFAULT '[]' /* JSON */`,
  `ALTER TABLE ReplayResult ADD COLUMN entryIndexes TEXT NOT NULL DEFAULT '[]' /* JSON */`,

  // A version 1 run did not compare the schemas, so its change counts are unknown and it is stale.
  `UPDATE ReplayRun SET findings = json_object(
    'failClosedSides', json((SELECT json_group_array(key) FROM json_each(unsupported)
      WHERE json_array_length(value) > 0)),
    'isCandidateEmpty', json(iif(
      (SELECT trim(CAST(bytes AS TEXT), char(9, 10, 13, 32)) FROM Content WHERE sha256 = candidateSha)
        IN ('{}', 'true'), 'true', 'false')),
    'changeCounts', NULL,
    'newlyFailingCount', 0,
    'hasOmittedCauses', json('false'))`,
  `UPDATE Project SET replayStale = 1 WHERE id IN (SELECT projectId FROM ReplayRun WHERE isVisible)`,

  // Version 1 left a renamed payload's earlier name in its result.
  `UPDATE ReplayResult SET fileName = Payload.fileName FROM Payload
    WHERE Payload.projectId = ReplayResult.projectId AND Payload.id = payloadId`,
];
