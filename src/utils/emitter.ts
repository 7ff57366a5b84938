export type Unsubscribe = () => void

export interface Subscribable<Event> {
  subscribe(listener: (event: Event) => void): Unsubscribe
}

export interface Emitter<Event> extends Subscribable<Event> {
  /** Calls the listeners synchronously, in subscription order. */
  emit(event: Event): void
}

export function createEmitter<Event>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>()
  return {
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    emit(event) {
      for (const listener of [...listeners]) listener(event)
    },
  }
}
