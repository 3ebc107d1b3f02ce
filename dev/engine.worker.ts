import { expose } from 'comlink';
import { runWorkerTask } from '../src/worker/runWorkerTask';

expose({ runTask: runWorkerTask });
