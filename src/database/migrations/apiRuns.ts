/** Stores the role and the route of each result, and the operations and worded changes of a run. */
export const API_RUNS = [
  `ALTER TABLE ReplayRun ADD COLUMN operations TEXT NOT NULL DEFAULT '[]' /* JSON */`,
  `ALTER TABLE ReplayResult ADD COLUMN encodedAssignment TEXT`,
  `ALTER TABLE ReplayResult ADD COLUMN role TEXT NOT NULL DEFAULT 'incoming'`,
  `ALTER TABLE ReplayResult ADD COLUMN route TEXT NOT NULL DEFAULT 'null' /* JSON */`,
  `ALTER TABLE ReplayResult ADD COLUMN carriedIndexes TEXT NOT NULL DEFAULT '[]' /* JSON */`,

  // Every earlier run replayed a plain schema whose payloads were incoming.
  `UPDATE ReplayRun SET counts = json_set(counts, '$.unmatched', 0)`,
  `UPDATE ReplayRun SET findings = json_set(findings,
    '$.checkedCounts', json(counts),
    '$.outgoingCounts', json_object('regression', 0, 'recovered', 0, 'affected', 0),
    '$.outgoingBreakingIndexes', json('[]'),
    '$.operationCounts', NULL,
    '$.predatesRoles', json('true'))`,
  `UPDATE ReplayRun SET changes = (SELECT json_group_array(json_set(value,
      '$.category', iif(value ->> 'keyword' IN ('required', 'type'), value ->> 'keyword', 'constraint'),
      '$.role', 'incoming',
      '$.field', iif(value ->> 'pointer' = '', '(root)', value ->> 'pointer'),
      '$.message', (value ->> 'keyword') || ' changed',
      '$.operationIndexes', json('[]')) ORDER BY key)
    FROM json_each(changes))`,

  // The entry indexes of an earlier run do not refer to the rows of the current diff.
  `UPDATE Project SET replayStale = 1 WHERE id IN (SELECT projectId FROM ReplayRun WHERE isVisible)`,
];
