import type { Connection } from '@/api/connection'
import type { SourceRef, SponsoredMessage } from '@/api/generated'
import type { System } from '@/platform/system'

type Requester = Pick<Connection, 'request'>

/** Any other scheme could start a call or reach into another app. */
const OPENABLE_URL = /^(?:https?:\/\/|tg:)\S+$/i

const viewedMessages = new WeakSet<SponsoredMessage>()

export async function fetchSponsoredMessage(
  connection: Requester,
  source: SourceRef
): Promise<SponsoredMessage | null> {
  const reply = await connection.request({ type: 'sponsored.get', source })
  return reply.messages[0] ?? null
}

/** Reports one view for a fetched message. After a failure, the next call reports it again. */
export async function reportView(connection: Requester, message: SponsoredMessage): Promise<void> {
  if (viewedMessages.has(message)) return
  viewedMessages.add(message)
  await connection
    .request({ type: 'sponsored.view', randomId: message.randomId })
    .catch(() => viewedMessages.delete(message))
}

export function isOpenable({ url }: SponsoredMessage): boolean {
  return OPENABLE_URL.test(url)
}

/** Rejects if the link cannot be opened. A click that cannot be reported still opens it. */
export async function openSponsoredLink(
  connection: Requester,
  system: Pick<System, 'openUrl'>,
  message: SponsoredMessage
): Promise<void> {
  if (!isOpenable(message)) throw new Error('A sponsored url must use http, https or tg')
  connection.request({ type: 'sponsored.click', randomId: message.randomId }).catch(() => undefined)
  await system.openUrl(message.url)
}
