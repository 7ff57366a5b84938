const MAX_SHARE = 50
/** A backlog is paged in once this part of the cache is free, and not after every heard post. */
const REFILL_FRACTION = 0.1

export interface SourceDemand {
  chatId: number
  queuedCount: number
  waitingCount: number
}

export interface CacheSpace {
  cacheLimit: number
  /** The slots that hold no queued post, and that no undo is about to fill. */
  freeCount: number
}

/** The slots kept for each source. Sources with no waiting post hold at most half of the cache. */
function getShare(sourceCount: number, cacheLimit: number): number {
  return Math.max(1, Math.min(MAX_SHARE, Math.floor(cacheLimit / 2 / sourceCount)))
}

/**
 * Divides the free slots into credits: how many posts the server may send for each source.
 * `demands` is in play order.
 */
export function allocateCredits(
  demands: readonly SourceDemand[],
  { cacheLimit, freeCount }: CacheSpace
): Map<number, number> {
  const credits = new Map(demands.map(({ chatId }) => [chatId, 0]))
  const share = getShare(demands.length, cacheLimit)
  const backlogs = demands.filter(({ waitingCount }) => waitingCount > 0)
  let remainingCount = freeCount

  function raiseCredit(chatId: number, targetCredit: number): void {
    const credit = credits.get(chatId) ?? 0
    const increase = Math.max(0, Math.min(targetCredit - credit, remainingCount))
    credits.set(chatId, credit + increase)
    remainingCount -= increase
  }

  for (const { chatId, queuedCount, waitingCount } of backlogs) {
    raiseCredit(chatId, Math.min(waitingCount, share - queuedCount))
  }
  for (const { chatId, queuedCount } of demands.slice(0, cacheLimit / 2)) {
    raiseCredit(chatId, share - queuedCount)
  }
  for (const { chatId, waitingCount } of backlogs) raiseCredit(chatId, waitingCount)
  // What is left lets new posts arrive as pushes.
  for (const { chatId, waitingCount } of demands) raiseCredit(chatId, waitingCount + share)
  return credits
}

/** Whether a fetch would bring a source enough of its waiting posts to be worth a request. */
export function shouldRefill(
  demands: readonly SourceDemand[],
  space: CacheSpace,
  isCreditExhausted: (chatId: number) => boolean
): boolean {
  const stalledDemands = demands.filter(
    ({ chatId, waitingCount }) => waitingCount > 0 && isCreditExhausted(chatId)
  )
  if (stalledDemands.length === 0) return false
  const credits = allocateCredits(demands, space)
  const share = getShare(demands.length, space.cacheLimit)
  const refillCount = space.cacheLimit * REFILL_FRACTION
  // With a share of one slot, every heard post empties a queue.
  if (share === 1 && space.freeCount < refillCount) return false
  return stalledDemands.some(({ chatId, queuedCount, waitingCount }) => {
    const credit = credits.get(chatId) ?? 0
    const isQueueShort = queuedCount <= share / 2
    const minCredit = isQueueShort ? 1 : Math.min(waitingCount, refillCount)
    return credit >= minCredit
  })
}
