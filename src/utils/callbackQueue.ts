/** Runs callbacks in order, and spreads deferred ones over tasks, so that no task is long. */
export interface CallbackQueue {
  /** Calls `callback` at once, unless earlier ones are waiting. */
  run(callback: () => void): void
  /** Calls `callback` in a later task of its own. */
  defer(callback: () => void): void
  /** Calls the waiting callbacks now. */
  flush(): void
  /** Drops the waiting callbacks. */
  clear(): void
}

/** `scheduleTask` must call its argument in a later task. */
export function createCallbackQueue(scheduleTask: (task: () => void) => void): CallbackQueue {
  const callbacks: (() => void)[] = []

  function runNextCallback(): void {
    const callback = callbacks.shift()
    if (callbacks.length > 0) scheduleTask(runNextCallback)
    callback?.()
  }

  function defer(callback: () => void): void {
    if (callbacks.length === 0) scheduleTask(runNextCallback)
    callbacks.push(callback)
  }

  return {
    defer,
    run: (callback) => (callbacks.length > 0 ? defer(callback) : callback()),
    flush: () => callbacks.splice(0).forEach((callback) => callback()),
    clear: () => void callbacks.splice(0),
  }
}
