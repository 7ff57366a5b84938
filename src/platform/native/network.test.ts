import { createStore } from 'zustand/vanilla'

import { createNetInfoModule } from '../../../test/native/nativeModules'
import {
  flushPromises,
  PHONE_SYSTEMS,
  setUpPhone,
  type PhoneSystem,
} from '../../../test/native/phone'
import type * as Adapter from './network'

async function setUp(os: PhoneSystem) {
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new Error('No network in tests'))
  const native = createNetInfoModule()
  const phone = setUpPhone(os, { RNCNetInfo: native })
  const appState = createStore(() => ({ isForeground: true }))
  const { status } = jest.requireActual<typeof Adapter>('./network').createNetwork(appState)
  await flushPromises()

  function emitStatus(type: string, isConnected: boolean) {
    // Android's own check fails wherever Google is blocked. iOS makes none.
    const reachability = os === 'android' && { isInternetReachable: false }
    phone.emit('netInfo.networkStatusDidChange', { type, isConnected, ...reachability })
  }

  return { fetchSpy, native, appState, status, emitStatus }
}

describe.each(PHONE_SYSTEMS)('on %s', (os) => {
  test('the status changes only when the connection comes or goes', async () => {
    const { status, emitStatus } = await setUp(os)
    const changes: boolean[] = []
    status.subscribe(({ isOnline }) => changes.push(isOnline))

    emitStatus('cellular', true)
    emitStatus('none', false)
    emitStatus('wifi', true)

    expect(changes).toEqual([false, true])
  })

  test('no request goes to a third party to check reachability', async () => {
    const { fetchSpy, emitStatus } = await setUp(os)

    emitStatus('cellular', true)

    expect(fetchSpy).not.toHaveBeenCalled()
  })

  test('a change missed during suspension is read on return to the foreground', async () => {
    const { appState, status, emitStatus } = await setUp(os)
    emitStatus('none', false)
    appState.setState({ isForeground: false })

    appState.setState({ isForeground: true })
    await flushPromises()

    expect(status.getState().isOnline).toBe(true)
  })
})
