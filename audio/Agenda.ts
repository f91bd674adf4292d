interface Task {
  dueSec: number;
  run: () => void;
}

/**
 * Work to do later by the audio clock. Timers stop on a locked phone and mean nothing to an offline
 * render, so whoever drives the context calls `runDue`.
 */
export class Agenda {
  private tasks: Task[] = [];

  constructor(private readonly clock: {readonly currentTime: number}) {}

  get isEmpty(): boolean {
    return this.tasks.length === 0;
  }

  /** Returns a function that cancels the task. */
  after(seconds: number, run: () => void): () => void {
    const task = {dueSec: this.clock.currentTime + seconds, run};
    this.tasks.push(task);
    this.tasks.sort((a, b) => a.dueSec - b.dueSec);
    return () => {
      this.tasks = this.tasks.filter(each => each !== task);
    };
  }

  runDue(): void {
    const now = this.clock.currentTime;
    while (this.tasks.length > 0 && this.tasks[0].dueSec <= now) {
      this.tasks.shift()?.run();
    }
  }
}
