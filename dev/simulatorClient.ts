import axios from 'axios'

export interface SimulatedLogin {
  phone: string
  loginCode: string
  password: string | null
}

/** What Telegram would show of an account. */
export interface SimulatedAccountState {
  chats: { chatId: number; title: string; readMessageId: number }[]
  reactions: { chatId: number; messageId: number; emojis: string[] }[]
  sessionCount: number
  connectionCount: number
  sponsoredViewCount: number
  sponsoredClickCount: number
  requestCounts: Record<string, number>
}

/** A message in the format of `fixtures/chats.json`, which can also have `ttlSeconds`. */
export type NewMessage = { text: string } & Record<string, unknown>

/** Acts on one account of the dev server's Telegram simulator, as its other users would. */
export interface SimulatedAccount {
  getState(): Promise<SimulatedAccountState>
  /** Resolves to the id of the new message. */
  publishMessage(chatId: number, message: NewMessage): Promise<number>
  editMessage(chatId: number, messageId: number, text: string): Promise<void>
  deleteMessage(chatId: number, messageId: number): Promise<void>
  markRead(chatId: number, messageId: number): Promise<void>
  revokeSessions(): Promise<void>
  /** Fails the next call of a Telegram method, such as `auth.signIn` with `FLOOD_WAIT_5`. */
  injectError(method: string, error: string): Promise<void>
}

/** Copies a fixture account under a new phone number, so that tests do not share state. */
export async function createLogin(serverUrl: string, fixture: string): Promise<SimulatedLogin> {
  return (await axios.post<SimulatedLogin>(`${serverUrl}/dev/accounts`, { fixture })).data
}

export function getSimulatedAccount(serverUrl: string, phone: string): SimulatedAccount {
  const baseUrl = `${serverUrl}/dev/accounts/${phone}`
  const getMessagesUrl = (chatId: number): string => `${baseUrl}/chats/${chatId}/messages`
  return {
    getState: async () => (await axios.get<SimulatedAccountState>(baseUrl)).data,
    publishMessage: async (chatId, message) =>
      (await axios.post<{ messageId: number }>(getMessagesUrl(chatId), message)).data.messageId,
    async editMessage(chatId, messageId, text) {
      await axios.patch(`${getMessagesUrl(chatId)}/${messageId}`, { text })
    },
    async deleteMessage(chatId, messageId) {
      await axios.delete(`${getMessagesUrl(chatId)}/${messageId}`)
    },
    async markRead(chatId, messageId) {
      await axios.put(`${baseUrl}/chats/${chatId}/read-marker`, { messageId })
    },
    async revokeSessions() {
      await axios.delete(`${baseUrl}/sessions`)
    },
    async injectError(method, error) {
      await axios.post(`${baseUrl}/errors`, { method, error })
    },
  }
}
