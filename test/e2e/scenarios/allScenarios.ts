import { ACCEPTANCE_SCENARIOS } from './acceptanceScenarios';
import { API_DIFF_SCENARIOS } from './apiDiffScenarios';
import { API_REPLAY_SCENARIOS } from './apiReplayScenarios';
import { ASSIGNMENT_SCENARIOS } from './assignmentScenarios';
import { COMPARE_API_SCENARIOS } from './compareApiScenarios';
import { COMPARISON_SCENARIOS } from './comparisonScenarios';
import { CORPUS_SCENARIOS } from './corpusScenarios';
import { DIFF_SCENARIOS } from './diffScenarios';
import { EDITOR_SCENARIOS } from './editorScenarios';
import { FIELD_SCENARIOS } from './fieldScenarios';
import { HISTORY_SCENARIOS } from './historyScenarios';
import { LIST_SCENARIOS } from './listScenarios';
import { MAIN_SCENARIOS } from './mainScenarios';
import { OUTLINE_SCENARIOS } from './outlineScenarios';
import { PATCH_SCENARIOS } from './patchScenarios';
import { PAYLOAD_TREE_SCENARIOS } from './payloadTreeScenarios';
import { PROJECT_SCENARIOS } from './projectScenarios';
import { RECIPE_RUN_SCENARIOS } from './recipeRunScenarios';
import { RECIPE_SCENARIOS } from './recipeScenarios';
import { RECIPE_STEP_SCENARIOS } from './recipeStepScenarios';
import { REPLAY_SCENARIOS } from './replayScenarios';
import type { Scenario } from './runScenario';
import { MIGRATION_SCENARIOS } from './migrationScenarios';
import { SCAN_OUTCOME_SCENARIOS } from './scanOutcomeScenarios';
import { SCAN_SCENARIOS } from './scanScenarios';
import { SCHEMA_OUTLINE_SCENARIOS } from './schemaOutlineScenarios';
import { SCHEMA_SCENARIOS } from './schemaScenarios';
import { SHARING_SCENARIOS } from './sharingScenarios';
import { SNAPSHOT_AND_REPORT_SCENARIOS } from './snapshotAndReportScenarios';

export const SCENARIOS: Scenario[] = [
  ...MAIN_SCENARIOS,
  ...PROJECT_SCENARIOS,
  ...COMPARISON_SCENARIOS,
  ...COMPARE_API_SCENARIOS,
  ...CORPUS_SCENARIOS,
  ...FIELD_SCENARIOS,
  ...LIST_SCENARIOS,
  ...PAYLOAD_TREE_SCENARIOS,
  ...ASSIGNMENT_SCENARIOS,
  ...SCHEMA_SCENARIOS,
  ...OUTLINE_SCENARIOS,
  ...SCHEMA_OUTLINE_SCENARIOS,
  ...EDITOR_SCENARIOS,
  ...DIFF_SCENARIOS,
  ...API_DIFF_SCENARIOS,
  ...ACCEPTANCE_SCENARIOS,
  ...REPLAY_SCENARIOS,
  ...API_REPLAY_SCENARIOS,
  ...HISTORY_SCENARIOS,
  ...MIGRATION_SCENARIOS,
  ...SCAN_SCENARIOS,
  ...SCAN_OUTCOME_SCENARIOS,
  ...PATCH_SCENARIOS,
  ...RECIPE_RUN_SCENARIOS,
  ...RECIPE_SCENARIOS,
  ...RECIPE_STEP_SCENARIOS,
  ...SHARING_SCENARIOS,
  ...SNAPSHOT_AND_REPORT_SCENARIOS,
];
