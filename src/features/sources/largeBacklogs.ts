import { DAY_MS } from '@/utils/duration'

import type { Source, SourceChoice, SourceStore } from './types'

/** More than half an hour of speech. */
const LARGE_BACKLOG_COUNT = 100
/** How far back a source starts if the user declines its backlog. */
export const RECENT_PERIOD_MS = DAY_MS

/** The sources that `choices` newly selects and whose unread posts would take long to hear. */
export function listLargeBacklogs(
  choices: readonly SourceChoice[],
  sources: SourceStore
): Source[] {
  return choices
    .flatMap(({ chatId }) => sources.get(chatId) ?? [])
    .filter(({ selected, unread }) => !selected && unread >= LARGE_BACKLOG_COUNT)
}
