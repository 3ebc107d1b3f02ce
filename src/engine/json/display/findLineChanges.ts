/** The lines `[beforeStart, beforeEnd)` became the lines `[afterStart, afterEnd)`. */
export type LineChange = {
  beforeStart: number;
  beforeEnd: number;
  afterStart: number;
  afterEnd: number;
};

/** Ends the change that starts `rest` at the nearest line that both sides have. */
function findNextChange(before: string[], after: string[], rest: LineChange): LineChange {
  const beforeIndices = new Map<string, number>();
  const afterIndices = new Map<string, number>();
  let beforeIndex = rest.beforeStart;
  let afterIndex = rest.afterStart;
  for (; beforeIndex < rest.beforeEnd || afterIndex < rest.afterEnd; beforeIndex++, afterIndex++) {
    if (beforeIndex < rest.beforeEnd && !beforeIndices.has(before[beforeIndex])) {
      const afterEnd = afterIndices.get(before[beforeIndex]);
      if (afterEnd !== undefined) {
        return { ...rest, beforeEnd: beforeIndex, afterEnd };
      }
      beforeIndices.set(before[beforeIndex], beforeIndex);
    }
    if (afterIndex < rest.afterEnd && !afterIndices.has(after[afterIndex])) {
      const beforeEnd = beforeIndices.get(after[afterIndex]);
      if (beforeEnd !== undefined) {
        return { ...rest, beforeEnd, afterEnd: afterIndex };
      }
      afterIndices.set(after[afterIndex], afterIndex);
    }
  }
  return { ...rest };
}

function hasLinesOnBothSides(change: LineChange): boolean {
  return change.beforeStart < change.beforeEnd && change.afterStart < change.afterEnd;
}

/**
 * A greedy line diff. It takes linear time, and so does not always find the fewest changes. Libraries
 * use Myers' algorithm, which is quadratic when a wildcard changes every item of an array.
 */
export function findLineChanges(before: string[], after: string[]): LineChange[] {
  const changes: LineChange[] = [];
  const rest = { beforeStart: 0, beforeEnd: before.length, afterStart: 0, afterEnd: after.length };
  for (;;) {
    while (hasLinesOnBothSides(rest) && before[rest.beforeStart] === after[rest.afterStart]) {
      rest.beforeStart++;
      rest.afterStart++;
    }
    while (hasLinesOnBothSides(rest) && before[rest.beforeEnd - 1] === after[rest.afterEnd - 1]) {
      rest.beforeEnd--;
      rest.afterEnd--;
    }
    if (rest.beforeStart === rest.beforeEnd && rest.afterStart === rest.afterEnd) {
      return changes;
    }
    const change = findNextChange(before, after, rest);
    changes.push(change);
    rest.beforeStart = change.beforeEnd;
    rest.afterStart = change.afterEnd;
  }
}
