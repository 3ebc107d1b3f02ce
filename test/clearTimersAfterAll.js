// A toast or a draft's debounce can outlive its test file, and would keep Jest's worker from exiting.
const { setTimeout: startTimer, clearTimeout: clearTimer } = globalThis;
const timers = [];

globalThis.setTimeout = (...timerArguments) => {
  const timer = startTimer(...timerArguments);
  timers.push(timer);
  return timer;
};

afterAll(() => timers.forEach(timer => clearTimer(timer)));
