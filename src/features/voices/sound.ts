/** Follows one sentence on one engine. No method is called synchronously or after `stop`. */
export interface SoundListener<Failure = void> {
  onStart(): void
  onWord(start: number, end: number): void
  onFinish(): void
  onError(failure: Failure): void
}

/** A sentence that is being prepared or spoken. */
export interface Sound {
  stop(): void
  /** Absent if the engine fixes the volume when the sentence starts. */
  setVolume?(volume: number): void
}
