import * as apiTasks from './apiTasks';
import * as cacheTasks from './cacheTasks';
import * as changeTasks from './changeTasks';
import * as descriptionImportTasks from './descriptionImportTasks';
import * as diffTasks from './diffTasks';
import * as editTasks from './editTasks';
import * as evidenceTasks from './evidenceTasks';
import * as fieldTasks from './fieldTasks';
import * as importTasks from './importTasks';
import * as migrationTasks from './migrationTasks';
import * as minimalExampleTasks from './minimalExampleTasks';
import * as outlineTasks from './outlineTasks';
import * as packageTasks from './packageTasks';
import * as patchTasks from './patchTasks';
import * as payloadTasks from './payloadTasks';
import * as payloadTreeTasks from './payloadTreeTasks';
import * as poolTasks from './poolTasks';
import * as recipeDraftTasks from './recipeDraftTasks';
import * as recipeTasks from './recipeTasks';
import * as replayTasks from './replayTasks';
import * as reportTasks from './reportTasks';
import * as scanReadTasks from './scanReadTasks';
import * as scanTasks from './scanTasks';
import * as schemaEditorTasks from './schemaEditorTasks';
import * as schemaTasks from './schemaTasks';
import * as searchTasks from './searchTasks';
import * as stepFieldTasks from './stepFieldTasks';
import * as zipTasks from './zipTasks';

// A task is a synchronous function of one argument. Its input and output are copied between
// threads, so they hold only JSON values and Uint8Arrays, and no keys that come from user data.
const WORKER_TASKS = {
  ...apiTasks,
  ...cacheTasks,
  ...changeTasks,
  ...descriptionImportTasks,
  ...diffTasks,
  ...editTasks,
  ...evidenceTasks,
  ...fieldTasks,
  ...importTasks,
  ...migrationTasks,
  ...minimalExampleTasks,
  ...outlineTasks,
  ...packageTasks,
  ...patchTasks,
  ...payloadTasks,
  ...payloadTreeTasks,
  ...poolTasks,
  ...recipeDraftTasks,
  ...recipeTasks,
  ...replayTasks,
  ...reportTasks,
  ...scanReadTasks,
  ...scanTasks,
  ...schemaEditorTasks,
  ...schemaTasks,
  ...searchTasks,
  ...stepFieldTasks,
  ...zipTasks,
};

type WorkerTasks = typeof WORKER_TASKS;

export type TaskName = keyof WorkerTasks;
export type TaskInput<Name extends TaskName> = Parameters<WorkerTasks[Name]>[0];
export type TaskOutput<Name extends TaskName> = ReturnType<WorkerTasks[Name]>;

type TaskTable = { [Name in TaskName]: (input: TaskInput<Name>) => TaskOutput<Name> };

export function runWorkerTask<Name extends TaskName>(
  name: Name,
  input: TaskInput<Name>,
): TaskOutput<Name> {
  const taskTable: TaskTable = WORKER_TASKS;
  return taskTable[name](input);
}
