/** Version 7 stores a project's recipes, and what a recipe adds to a patch run. */
export const RECIPES = [
  `CREATE TABLE Recipe (
    projectId TEXT NOT NULL REFERENCES Project ON DELETE CASCADE,
    id TEXT NOT NULL,
    name TEXT NOT NULL,
    steps TEXT NOT NULL, -- JSON
    isCurrent INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (projectId, id)
  ) STRICT`,
  `ALTER TABLE PatchRun ADD COLUMN recipeName TEXT`,
  `ALTER TABLE PatchTarget ADD COLUMN undecided TEXT /* JSON */`,
];
