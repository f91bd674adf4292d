import {useEffect, useRef} from 'react';

// Often enough to sound continuous, since the audio glides between values.
const REPORT_EVERY_MS = 100;

interface DragReports<Value> {
  moved(value: Value): void;
  /** Drops the report that is due. */
  stop(): void;
}

/** Thins a drag's moves out to the latest one every so often. */
export function useDragReports<Value>(report: (value: Value) => void): DragReports<Value> {
  const due = useRef<{send?(): void; timer?: ReturnType<typeof setTimeout>}>({}).current;
  useEffect(() => () => clearTimeout(due.timer), [due]);
  function stop(): void {
    clearTimeout(due.timer);
    due.timer = undefined;
  }
  function moved(value: Value): void {
    due.send = () => report(value);
    due.timer ??= setTimeout(() => {
      stop();
      due.send?.();
    }, REPORT_EVERY_MS);
  }
  return {moved, stop};
}
