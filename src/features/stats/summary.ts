import type { DailyStat } from './dailyStat'

const TOP_CHAT_COUNT = 5

export interface StatsSummary {
  /** One for each requested day, including days with no listening. */
  days: readonly DailyStat[]
  seconds: number
  savedSeconds: number
  posts: number
  /** Most heard first. */
  topChats: { chatId: number; posts: number }[]
}

export function summarizeDays(days: readonly DailyStat[]): StatsSummary {
  const sumField = (field: 'seconds' | 'savedSeconds' | 'posts'): number =>
    days.reduce((total, day) => total + day[field], 0)

  const postsByChat = new Map<string, number>()
  for (const [chatId, posts] of days.flatMap(({ byChat }) => Object.entries(byChat))) {
    postsByChat.set(chatId, (postsByChat.get(chatId) ?? 0) + posts)
  }

  return {
    days,
    seconds: sumField('seconds'),
    savedSeconds: sumField('savedSeconds'),
    posts: sumField('posts'),
    topChats: [...postsByChat]
      .map(([chatId, posts]) => ({ chatId: Number(chatId), posts }))
      .sort((left, right) => right.posts - left.posts)
      .slice(0, TOP_CHAT_COUNT),
  }
}
