import axios from 'axios'
import { createStore } from 'zustand/vanilla'

import type { CancelTimer } from '@/platform/clock'
import type { KeyValueStore } from '@/platform/keyValueStore'
import type { Network, Socket } from '@/platform/network'

import type { CloudFakes } from '../../dev/cloudFakes/createCloudFakes'
import { createInProcessHttp } from '../../dev/cloudFakes/createInProcessHttp'
import { isCloudHost } from '../../dev/cloudFakes/redirectCloudHosts'
import type { FixtureServer } from '../../dev/fixtureServer/createFixtureServer'
import { createTestPlatform, type TestPlatform } from '../createTestPlatform'
import type { VirtualClock } from '../fakes/virtualClock'

/** What outlives a process. */
export interface Environment {
  clock: VirtualClock
  server: FixtureServer
  cloud: CloudFakes
  disk: Pick<TestPlatform, 'keyValueStore' | 'secureStore' | 'fileStore' | 'notifier'>
  /** Runs each write to the key-value store, and can fail it or kill the process around it. */
  runWrite(write: () => Promise<void>, kind: 'set' | 'remove'): Promise<void>
}

export type AppProcess = ReturnType<typeof createAppProcess>

const waitForever = () => new Promise<never>(() => {})

/** A platform that can be killed: its timers, sockets and writes then stop, with no clean-up. */
export function createAppProcess(environment: Environment) {
  const { server, cloud, disk } = environment
  const timers = new Set<CancelTimer>()
  const sockets: Socket[] = []
  let isAlive = true

  const clock: VirtualClock = {
    ...environment.clock,
    setTimer(callback, delayMs) {
      if (!isAlive) return () => {}
      const cancelTimer = environment.clock.setTimer(callback, delayMs)
      timers.add(cancelTimer)
      return cancelTimer
    },
  }

  async function runWrite(write: () => Promise<void>, kind: 'set' | 'remove'): Promise<void> {
    if (isAlive) await environment.runWrite(write, kind)
    if (!isAlive) await waitForever()
  }

  const keyValueStore: KeyValueStore = {
    ...disk.keyValueStore,
    setMany: (entries) => runWrite(() => disk.keyValueStore.setMany(entries), 'set'),
    removeMany: (keys) => runWrite(() => disk.keyValueStore.removeMany(keys), 'remove'),
  }

  const status = createStore(() => server.network.status.getState())
  const unsubscribeStatus = server.network.status.subscribe((state) => status.setState(state))
  const cloudHttp = createInProcessHttp(cloud, clock)
  const network: Network = {
    status,
    http: axios.create({
      adapter(config) {
        const isCloudRequest = isCloudHost(new URL(config.url ?? '').hostname)
        const http = isCloudRequest && status.getState().isOnline ? cloudHttp : server.network.http
        return axios.getAdapter(http.defaults.adapter)(config)
      },
    }),
    openSocket(url, listener) {
      if (!isAlive) return { send() {}, close() {} }
      const socket = server.network.openSocket(url, listener)
      sockets.push(socket)
      return socket
    },
  }

  return {
    platform: { ...createTestPlatform({ clock, network }), ...disk, keyValueStore },
    isAlive: () => isAlive,
    kill() {
      isAlive = false
      unsubscribeStatus()
      for (const cancelTimer of timers) cancelTimer()
      for (const socket of sockets) socket.close()
    },
  }
}
