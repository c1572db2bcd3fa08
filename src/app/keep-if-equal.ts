/** Keeps the identity of a small value that is read again and again, so that nothing redraws. */
export const keepIfEqual = <Value>(current: Value, next: Value): Value =>
  JSON.stringify(current) === JSON.stringify(next) ? current : next;
