import type { ClientFrame, ServerFrame } from './generated'

/** The type of each request's final reply. */
export const REPLY_TYPES = {
  auth: 'auth.result',
  signout: 'ack',
  ping: 'ack',
  'sources.list': 'sources.result',
  'posts.fetch': 'posts.fetched',
  'posts.get': 'posts.result',
  'cursor.find': 'cursor.result',
  'reaction.send': 'reaction.result',
  'read.mark': 'ack',
  'avatar.get': 'avatar.result',
  'sponsored.get': 'sponsored.result',
  'sponsored.view': 'ack',
  'sponsored.click': 'ack',
} as const satisfies Record<ClientFrame['type'], ServerFrame['type']>

type WithoutId<Frame> = Frame extends unknown ? Omit<Frame, 'id'> : never

export type RequestFrame = WithoutId<ClientFrame>

export type ReplyFrame<Request extends RequestFrame> = Extract<
  ServerFrame,
  { type: (typeof REPLY_TYPES)[Request['type']] }
>

/** Frames about watched sources. `post.batch` is among them because it is not a final reply. */
export type PushFrame = Extract<
  ServerFrame,
  { type: 'post.batch' | 'post.new' | 'post.edited' | 'post.deleted' | 'source.status' }
>

export type SendRequest = <Request extends RequestFrame>(
  frame: Request
) => Promise<ReplyFrame<Request>>
