import NetInfo from '@react-native-community/netinfo'
import axios from 'axios'
import { createStore } from 'zustand/vanilla'

import type { Network } from '../network'
import { openWebSocket } from '../openWebSocket'
import type { System } from '../system'

export function createNetwork(appState: System['appState']): Network {
  const status = createStore(() => ({ isOnline: true }))

  // The reachability check would poll a Google address, which some countries block. Whether the
  // server answers is the connection's concern.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  NetInfo.addEventListener(({ isConnected }) => {
    const isOnline = isConnected !== false
    if (isOnline !== status.getState().isOnline) status.setState({ isOnline })
  })
  // A suspended app receives no connectivity events.
  appState.subscribe(({ isForeground }) => {
    if (isForeground) void NetInfo.refresh()
  })

  return { status, http: axios.create(), openSocket: openWebSocket }
}
