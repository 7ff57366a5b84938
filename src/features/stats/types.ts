/** Each method is synchronous, so its change joins the caller's storage transaction. */
export interface StatsRecorder {
  /** Records speech that lasted `durationMs` and ended now. */
  addListeningTime(durationMs: number): void
  addHeardPost(chatId: number): void
  /** Records speech time that the reading rules spared the listener. */
  addTimeSaved(durationSec: number): void
}
