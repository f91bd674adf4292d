let lock: Promise<WakeLockSentinel | undefined> | undefined;

function release(): void {
  lock?.then(sentinel => sentinel?.release());
  lock = undefined;
}

function request(): void {
  release();
  // There is no wake lock on plain HTTP, and a hidden page or a low battery is refused one.
  lock = navigator.wakeLock?.request('screen').catch(() => undefined);
}

export function keepAwake(on: boolean): void {
  if (on) {
    request();
    // The browser drops the lock whenever the page is hidden.
    document.addEventListener('visibilitychange', request);
  } else {
    release();
    document.removeEventListener('visibilitychange', request);
  }
}
