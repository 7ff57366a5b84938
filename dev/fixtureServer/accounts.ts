import type { Account, ErrorCode, ErrorResponse, SourceRef } from '@/api/generated'
import type { Clock } from '@/platform/clock'
import { createEmitter, type Emitter } from '@/utils/emitter'

import { createChat, type FixtureChat } from './chat'
import {
  ACCOUNT_FIXTURES,
  listChatFixtures,
  type AccountFixture,
  type ChatFixture,
} from './fixtures'

/** Thrown by a handler to answer with `{error, retryAfter?}`. */
export class Refusal extends Error {
  readonly response: ErrorResponse

  constructor(error: ErrorCode, retryAfter?: number) {
    super(`Refused with code ${error}`)
    this.response = { error, retryAfter }
  }
}

export interface FixtureSession {
  id: number
  account: FixtureAccount
  state: 'active' | 'revoked' | 'signedOut'
  /** Closes the session's socket with an error code. */
  interruptions: Emitter<ErrorCode>
}

export interface FixtureAccount {
  fixture: AccountFixture
  profile: Account
  chats: Map<number, FixtureChat>
  sessions: FixtureSession[]
  /** The thumbs-ups that the app added, in order. */
  reactions: { chatId: number; messageId: number; timeMs: number }[]
  getChat(chatId: number): FixtureChat
  addChat(chat: Pick<ChatFixture, 'chatId' | 'title'> & Partial<ChatFixture>): FixtureChat
  revokeSessions(): void
}

export interface AccountRegistry {
  /** `name` is that of an account in `dev/fixtures/accounts.json`. */
  getAccount(name?: string): FixtureAccount
  createSession(account: FixtureAccount): FixtureSession
  issueToken(session: FixtureSession): string
  getSession(token: string): FixtureSession
}

export function createAccountRegistry(clock: Clock): AccountRegistry {
  const accounts = new Map<string, FixtureAccount>()
  const sessionsByToken = new Map<string, FixtureSession>()
  let sessionCount = 0

  return {
    getAccount(name = 'default') {
      const account = accounts.get(name) ?? createAccount(name, clock)
      accounts.set(name, account)
      return account
    },
    createSession(account) {
      const id = ++sessionCount
      const session: FixtureSession = {
        id,
        account,
        state: 'active',
        interruptions: createEmitter(),
      }
      account.sessions.push(session)
      return session
    },
    issueToken(session) {
      const token = `session-token-${sessionsByToken.size + 1}`
      sessionsByToken.set(token, session)
      return token
    },
    getSession(token) {
      const session = sessionsByToken.get(token)
      if (!session) throw new Refusal('tokenInvalid')
      return session
    },
  }
}

function createAccount(name: string, clock: Clock): FixtureAccount {
  const fixture = ACCOUNT_FIXTURES.find((account) => account.name === name)
  if (!fixture) throw new Error(`No fixture account has the name ${name}`)
  const maskedPhone = `+1 ••• ••${fixture.phone.slice(-2)}`

  const account: FixtureAccount = {
    fixture,
    profile: { userId: fixture.userId, name: fixture.firstName, maskedPhone },
    chats: new Map(),
    sessions: [],
    reactions: [],
    getChat(chatId) {
      const chat = account.chats.get(chatId)
      if (!chat) throw new Error(`Account ${name} has no chat with chatId ${chatId}`)
      return chat
    },
    addChat(fields) {
      const chat = createChat(
        { type: 'channel', readInboxMaxId: 0, messages: [], ...fields },
        clock
      )
      account.chats.set(fields.chatId, chat)
      return chat
    },
    revokeSessions() {
      for (const session of account.sessions) {
        session.state = 'revoked'
        session.interruptions.emit('sessionRevoked')
      }
    },
  }
  for (const chat of listChatFixtures(fixture)) account.addChat(chat)
  return account
}

/** As at Telegram, an access hash is valid for one session only. */
export function getChatRef(session: FixtureSession, { fixture }: FixtureChat): SourceRef {
  const accessHash = fixture.type === 'basicGroup' ? null : `${session.id}${-fixture.chatId}`
  return { chatId: fixture.chatId, accessHash }
}

export function findAccessibleChat(session: FixtureSession, ref: SourceRef): FixtureChat | null {
  const chat = session.account.chats.get(ref.chatId)
  return chat?.isAvailable && getChatRef(session, chat).accessHash === ref.accessHash ? chat : null
}
