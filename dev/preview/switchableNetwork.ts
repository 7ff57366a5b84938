import axios, { AxiosError } from 'axios'
import { createStore } from 'zustand/vanilla'

import type { Network } from '@/platform/network'
import { openWebSocket } from '@/platform/openWebSocket'

import { redirectCloudHosts } from '../cloudFakes/redirectCloudHosts'

const AIRPLANE_MODE_KEY = 'isAirplaneMode'

export interface SwitchableNetwork extends Network {
  /** Drops open sockets and fails new requests. The setting survives a reload. */
  setAirplaneMode(isOn: boolean): void
}

export function createSwitchableNetwork(cloudFakesUrl: string): SwitchableNetwork {
  const status = createStore(() => ({
    isOnline: sessionStorage.getItem(AIRPLANE_MODE_KEY) !== 'true',
  }))
  const socketDroppers = new Set<() => void>()

  const http = redirectCloudHosts(axios.create(), cloudFakesUrl)
  http.interceptors.request.use((config) => {
    if (status.getState().isOnline) return config
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)
  })

  return {
    status,
    http,
    openSocket(url, listener) {
      if (!status.getState().isOnline) {
        const timeoutId = setTimeout(listener.onClose)
        return { send() {}, close: () => clearTimeout(timeoutId) }
      }
      const socket = openWebSocket(url, {
        ...listener,
        onClose() {
          socketDroppers.delete(dropSocket)
          listener.onClose()
        },
      })
      function close(): void {
        socketDroppers.delete(dropSocket)
        socket.close()
      }
      function dropSocket(): void {
        close()
        listener.onClose()
      }
      socketDroppers.add(dropSocket)
      return { send: socket.send, close }
    },
    setAirplaneMode(isOn) {
      sessionStorage.setItem(AIRPLANE_MODE_KEY, String(isOn))
      status.setState({ isOnline: !isOn })
      if (isOn) for (const dropSocket of socketDroppers) dropSocket()
    },
  }
}
