import { z } from 'zod'

import { isSpeechActive, type Player } from '@/features/playback/types'
import type { PostStore, Sync } from '@/features/posts/types'
import type { AccountContext } from '@/services/context'
import { loadPersistedStore } from '@/storage/persistedStore'
import { createTaskQueue } from '@/utils/taskQueue'

import { getQuietHoursEndMs } from './quietHours'

const batchSchema = z.object({
  /**
   * - `due`: the batch is complete and the system has not accepted its notification yet.
   * - `dismissed`: the user has started listening, so the batch needs no notification.
   */
  phase: z.enum(['gathering', 'due', 'notified', 'dismissed']),
  /** Set if the notification was scheduled for the end of quiet hours. */
  deliveryTimeMs: z.number().nullable(),
})

type Batch = z.infer<typeof batchSchema>

const NEW_BATCH: Batch = { phase: 'gathering', deliveryTimeMs: null }

/** The slots kept for quiet sources, and paging in steps, leave a backlog more than this share. */
const MIN_BACKLOG_SHARE = 1 / 3

export type BatchNotifierDependencies = AccountContext & {
  posts: PostStore
  sync: Pick<Sync, 'state' | 'countWaitingPosts'>
}

export interface BatchNotifier {
  /** Resolves when the system has received every notification change so far. */
  flush(): Promise<void>
}

/**
 * Raises one notification when new posts bring the queue to `batchSize`. The next batch begins
 * when the queue has fallen below that size.
 */
export async function createBatchNotifier(
  dependencies: BatchNotifierDependencies & { player: Player }
): Promise<BatchNotifier> {
  const { platform, storage, i18n, appSettings, modeSettings, onClose } = dependencies
  const { posts, player, sync } = dependencies
  const { clock, notifier, crashReporter } = platform
  const batch = await loadPersistedStore(storage, 'batch', batchSchema, NEW_BATCH)
  const runTask = createTaskQueue()
  let postCount = countPosts()

  /** A small cache can have no room for a batch, so the posts that wait for room count too. */
  function countPosts(): number {
    const { queuedCount } = posts.state.getState()
    if (queuedCount < appSettings.getState().cacheLimit * MIN_BACKLOG_SHARE) return queuedCount
    return queuedCount + sync.countWaitingPosts()
  }

  function enqueue(operation: () => Promise<void>): void {
    runTask(operation).catch(crashReporter.reportError)
  }

  async function showIfDue(): Promise<void> {
    const dueBatch = batch.getState()
    if (dueBatch.phase !== 'due') return
    const deliveryTimeMs = getQuietHoursEndMs(modeSettings.getState(), clock.getTimeMs())
    // More posts can arrive before a scheduled notification appears, so it names no count.
    const body =
      deliveryTimeMs === null
        ? i18n.t('modes.notification.body', { count: postCount })
        : i18n.t('modes.notification.scheduledBody')
    const title = i18n.t('modes.notification.title')
    const channelName = i18n.t('modes.notification.channelName')
    await notifier.show({ title, body, channelName }, deliveryTimeMs ?? undefined)
    if (batch.getState() === dueBatch) batch.setState({ phase: 'notified', deliveryTimeMs })
  }

  function setPhase(phase: Batch['phase']): void {
    const previousPhase = batch.getState().phase
    if (phase === previousPhase) return
    batch.setState({ phase, deliveryTimeMs: null })
    if (previousPhase === 'due' || previousPhase === 'notified') enqueue(notifier.cancel)
  }

  function evaluateBatch(hasNewPosts: boolean): void {
    const { mode, batchSize } = modeSettings.getState()
    if (mode !== 'batch' || postCount < batchSize) setPhase('gathering')
    else if (isSpeechActive(player.state.getState().status)) setPhase('dismissed')
    else if (hasNewPosts && batch.getState().phase === 'gathering') setPhase('due')
    // A fetch stores its posts in parts, and the notification counts them all.
    if (batch.getState().phase === 'due' && !sync.state.getState().isFetching) enqueue(showIfDue)
  }

  function rescheduleIfQuietHoursChanged(): void {
    const { deliveryTimeMs } = batch.getState()
    const timeMs = clock.getTimeMs()
    if (deliveryTimeMs === null || deliveryTimeMs <= timeMs) return
    if (deliveryTimeMs !== getQuietHoursEndMs(modeSettings.getState(), timeMs)) setPhase('due')
  }

  function updatePostCount(): void {
    const previousCount = postCount
    postCount = countPosts()
    evaluateBatch(postCount > previousCount)
  }

  posts.state.subscribe(updatePostCount)
  sync.state.subscribe(updatePostCount)
  player.state.subscribe((current, previous) => {
    if (current.status !== previous.status) evaluateBatch(false)
  })
  onClose(
    modeSettings.subscribe(() => {
      rescheduleIfQuietHoursChanged()
      evaluateBatch(false)
    })
  )
  onClose(() => setPhase('gathering'))
  evaluateBatch(false)

  return {
    flush() {
      // A background fetch can reach its time limit while it is still fetching.
      if (sync.state.getState().isFetching) enqueue(showIfDue)
      return runTask(() => Promise.resolve())
    },
  }
}
