/** A sound of a post that has ended. */
interface SpeechRecord {
  durationMs: number
  /** Set if the sound completed the reading of a report. */
  finish: { reportNumber: number; isReactionDue: boolean } | null
}

/**
 * What the user heard and asked for, recorded outside the app. A kill discards the records made
 * since the last successful write, because no app can remember those.
 */
export function createModel() {
  const records: SpeechRecord[] = []
  let durableCount = 0

  return {
    /** Reports whose last sentence was ever spoken to its end. A kill does not undo that. */
    fullyHeard: new Set<number>(),
    /** Reports that the user skipped one at a time. */
    skipped: new Set<number>(),
    /** Reports that may vanish with no record: deleted, read elsewhere or in a skipped backlog. */
    dismissed: new Set<number>(),
    /** How many replays of each report the user has asked for. */
    replayCounts: new Map<number, number>(),
    hasOverlap: false,
    addRecord: (record: SpeechRecord) => void records.push(record),
    getSpeechMs: () => records.reduce((totalMs, record) => totalMs + record.durationMs, 0),
    listFinishes: (reportNumber: number) =>
      records.flatMap(({ finish }) => (finish?.reportNumber === reportNumber ? [finish] : [])),
    /** Returns the function to call when the write that starts now has succeeded. */
    beginWrite(): () => void {
      const recordCount = records.length
      return () => void (durableCount = recordCount)
    },
    discardVolatileRecords: () => void records.splice(durableCount),
  }
}
