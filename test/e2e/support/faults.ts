import type { Page } from '@playwright/test';
import { reloadApp } from './fixtures';

// Each fault intercepts the Comlink messages between the preview and its workers, until the next
// page load. A call is `{ id, path: [methodName], argumentList }`, and its reply has the same `id`.

function rejectWorkerCalls({ methodName, message }): void {
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (call, transferList) {
    if (call.path?.[0] !== methodName) {
      return postMessage.call(this, call, transferList);
    }
    const value = { isError: true, value: { name: 'Error', message } };
    const data = { id: call.id, type: 'HANDLER', name: 'throw', value };
    setTimeout(() => this.dispatchEvent(new MessageEvent('message', { data })));
  };
}

/** Every later transaction fails with SQLITE_FULL. */
export async function simulateFullStorage(page: Page): Promise<void> {
  await page.evaluate(rejectWorkerCalls, {
    methodName: 'runBatch',
    message: 'database or disk is full',
  });
}

/** Every later query fails with SQLITE_IOERR. */
export async function simulateReadErrors(page: Page): Promise<void> {
  await page.evaluate(rejectWorkerCalls, { methodName: 'runQuery', message: 'disk I/O error' });
}

/** Restarts the app with a database whose queries fail with SQLITE_NOTADB. */
export async function restartWithCorruptDatabase(page: Page): Promise<void> {
  await page.addInitScript(rejectWorkerCalls, {
    methodName: 'runQuery',
    message: 'file is not a database',
  });
  await reloadApp(page);
}

/** Every later inverse restores an equal value with one more byte. */
export async function corruptInverses(page: Page): Promise<void> {
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (call, transferList) {
      if (call.argumentList?.[0]?.value === 'applyInverses') {
        for (const document of call.argumentList[1].value) {
          document.bytes = Uint8Array.of(...document.bytes, 0x20);
        }
      }
      postMessage.call(this, call, transferList);
    };
  });
}

/**
 * Queues the engine's tasks, or only those named `taskName`, after the next `allowedCount`.
 * Returns the function that resumes.
 */
export async function suspendEngine(
  page: Page,
  allowedCount = 0,
  taskName?: string,
): Promise<() => Promise<void>> {
  const suspension = await page.evaluateHandle(
    ({ remainingCount, name }) => {
      const { postMessage } = Worker.prototype;
      const queuedCalls = [];
      Worker.prototype.postMessage = function (call, transferList) {
        const sendCall = () => postMessage.call(this, call, transferList);
        const isMatch = name === undefined || call.argumentList?.[0]?.value === name;
        if (call.path?.[0] === 'runTask' && isMatch && remainingCount-- <= 0) {
          queuedCalls.push(sendCall);
        } else {
          sendCall();
        }
      };
      return {
        resumeEngine() {
          Worker.prototype.postMessage = postMessage;
          queuedCalls.forEach(sendCall => sendCall());
        },
      };
    },
    { remainingCount: allowedCount, name: taskName },
  );
  return () => suspension.evaluate(({ resumeEngine }) => resumeEngine());
}

/** The next toast stays until it is pressed. */
export async function keepNextToast(page: Page): Promise<void> {
  await page.evaluate(() => {
    const MIN_TOAST_DURATION_MS = 2500;
    const originalSetTimeout = window.setTimeout;
    window.setTimeout = (callback, delay, ...callbackArguments) => {
      if (delay >= MIN_TOAST_DURATION_MS) {
        window.setTimeout = originalSetTimeout;
        return 0;
      }
      return originalSetTimeout(callback, delay, ...callbackArguments);
    };
  });
}
