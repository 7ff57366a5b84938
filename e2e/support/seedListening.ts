import type { AppDriver } from './appDriver'
import { TECH_DAILY, WORLD_BRIEFING } from './chats'

const MINUTES_BY_AGE_DAYS = [14, 36, 18, 27, 41, 22, 34, 0, 12, 29, 45, 8, 0, 31]

/** Opens the app with two weeks of History and Stats, recorded through the real services. */
export async function openWithListeningRecords(app: AppDriver) {
  await app.openWithSources([WORLD_BRIEFING.title, TECH_DAILY.title, 'Hà Nội Sáng Nay'])
  await app.evaluate(({ account: { posts, sources, history, stats } }, minutesByAgeDays) => {
    const queues = [...posts.state.getState().queues.values()]
    const samplePosts = queues
      .flatMap((queue) => queue.map((post, index) => ({ post, order: index / queue.length })))
      .sort((left, right) => right.order - left.order)
      .map(({ post }) => post)

    const getRealTimeMs = Date.now
    const nowMs = getRealTimeMs()
    for (const [ageDays, minutes] of [...minutesByAgeDays.entries()].reverse()) {
      const dayPosts = samplePosts.slice(samplePosts.length - Math.ceil(minutes / 3))
      dayPosts.forEach((post, index) => {
        const remainingCount = dayPosts.length - index
        Date.now = () => nowMs - ageDays * 86_400_000 - remainingCount ** 2 * 120_000
        const isSkipped = remainingCount % 5 === 2
        const durationSec = (minutes * 60) / dayPosts.length
        stats.addListeningTime(durationSec * 1000)
        stats.addTimeSaved(20)
        if (!isSkipped) stats.addHeardPost(post.chatId)
        history.addEntry({
          post,
          chatTitle: sources.get(post.chatId)!.title,
          status: isSkipped ? 'skipped' : 'heard',
          durationSec,
          engine: 'device',
          isReactionPending: remainingCount === 1,
        })
      })
    }
    Date.now = getRealTimeMs
  }, MINUTES_BY_AGE_DAYS)
}
