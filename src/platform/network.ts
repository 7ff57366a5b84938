import type { AxiosInstance } from 'axios'

import type { ReadonlyStore } from '@/utils/store'

export interface SocketListener {
  onOpen(): void
  onMessage(text: string): void
  /** The connection failed or the peer closed it. Not called after `close`. */
  onClose(): void
}

export interface Socket {
  send(text: string): void
  close(): void
}

export interface Network {
  status: ReadonlyStore<{ isOnline: boolean }>
  /** Carries every HTTP request: to the server and to the cloud voices. */
  http: AxiosInstance
  openSocket(url: string, listener: SocketListener): Socket
}
