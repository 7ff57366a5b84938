import type * as NetInfo from '@react-native-community/netinfo'
import { createStore } from 'zustand/vanilla'

import { createFetchModule, createNetInfoModule } from '../../../test/native/nativeModules'
import {
  flushPromises,
  PHONE_SYSTEMS,
  setUpPhone,
  type PhoneSystem,
} from '../../../test/native/phone'
import type * as Adapter from './backgroundFetch'

const taskId = 'react-native-background-fetch'
const STATUS_DENIED = 1

function setUp(os: PhoneSystem, isForeground = true) {
  const native = createFetchModule()
  const netInfo = createNetInfoModule()
  const phone = setUpPhone(os, { RNBackgroundFetch: native, RNCNetInfo: netInfo })
  const runHeadlessTask = phone.captureHeadlessTasks()
  // As createNetwork does; the reachability check would make a request.
  jest
    .requireActual<typeof NetInfo>('@react-native-community/netinfo')
    .configure({ reachabilityShouldRun: () => false })
  const adapter = jest.requireActual<typeof Adapter>('./backgroundFetch')
  const appState = createStore(() => ({ isForeground }))
  const reportError = jest.fn()
  const task = jest.fn(() => Promise.resolve())
  const backgroundFetch = adapter.createBackgroundFetch(appState, { reportError })
  adapter.registerHeadlessFetch(task, { reportError })

  async function emitFetch(timeout = false) {
    phone.emit('fetch', { taskId, timeout })
    await flushPromises()
  }

  return {
    native,
    netInfo,
    appState,
    reportError,
    task,
    backgroundFetch,
    emitFetch,
    runHeadlessTask,
  }
}

describe.each(PHONE_SYSTEMS)('on %s', (os) => {
  test('the schedule outlives the process and a restart of the phone', async () => {
    const { native, backgroundFetch, task } = setUp(os)

    await backgroundFetch.schedule(30, task)

    expect(native.configure).toHaveBeenCalledWith(
      expect.objectContaining({
        minimumFetchInterval: 30,
        enableHeadless: true,
        startOnBoot: true,
        stopOnTerminate: false,
      })
    )
  })

  test('a fetch runs only the latest task and then finishes', async () => {
    const { native, backgroundFetch, task, emitFetch } = setUp(os)
    const replacedTask = jest.fn()
    await backgroundFetch.schedule(15, replacedTask)
    await backgroundFetch.schedule(30, task)

    await emitFetch()

    expect(replacedTask).not.toHaveBeenCalled()
    expect(task).toHaveBeenCalledTimes(1)
    expect(native.finish.mock.calls).toEqual([[taskId]])
  })

  test('the network status is refreshed before the task', async () => {
    const { netInfo, backgroundFetch, task, emitFetch } = setUp(os)
    netInfo.getCurrentState.mockReturnValue(new Promise(() => undefined))
    await backgroundFetch.schedule(15, task)

    await emitFetch()

    expect(task).not.toHaveBeenCalled()
  })

  test('a failed task is reported and still finishes', async () => {
    const { native, backgroundFetch, task, emitFetch, reportError } = setUp(os)
    task.mockRejectedValue(new Error('failed'))
    await backgroundFetch.schedule(15, task)

    await emitFetch()

    expect(reportError).toHaveBeenCalledTimes(1)
    expect(native.finish).toHaveBeenCalledWith(taskId)
  })

  test("the system's timeout finishes a task that is still running", async () => {
    const { native, backgroundFetch, emitFetch } = setUp(os)
    await backgroundFetch.schedule(15, () => new Promise(() => undefined))
    await emitFetch()
    expect(native.finish).not.toHaveBeenCalled()

    await emitFetch(true)

    expect(native.finish).toHaveBeenCalledWith(taskId)
  })
})

describe('on Android only', () => {
  test('a headless start leaves the running job alone until the app is opened', async () => {
    const { native, appState, backgroundFetch, task } = setUp('android', false)
    await backgroundFetch.schedule(15, task)
    expect(native.configure).not.toHaveBeenCalled()

    appState.setState({ isForeground: true })

    expect(native.configure).toHaveBeenCalledTimes(1)
  })

  test('cancelling discards a deferred schedule', async () => {
    const { native, appState, backgroundFetch, task } = setUp('android', false)
    await backgroundFetch.schedule(15, task)

    await backgroundFetch.cancel()
    appState.setState({ isForeground: true })

    expect(native.stop).toHaveBeenCalled()
    expect(native.configure).not.toHaveBeenCalled()
  })

  test.each([
    ['runs the task and finishes', false, 1],
    ['that has timed out only finishes', true, 0],
  ])('a headless event %s', async (_behaviour, timeout, expectedRunCount) => {
    const { native, task, runHeadlessTask } = setUp('android', false)

    await runHeadlessTask('BackgroundFetch', { taskId, timeout })

    expect(task).toHaveBeenCalledTimes(expectedRunCount)
    expect(native.finish.mock.calls).toEqual([[taskId]])
  })
})

describe('on iOS only', () => {
  test('a background launch registers the task at once, because the fetch waits for it', async () => {
    const { native, backgroundFetch, task } = setUp('ios', false)

    await backgroundFetch.schedule(15, task)

    expect(native.configure).toHaveBeenCalledTimes(1)
  })

  test('Background App Refresh being off is not an error', async () => {
    const { native, backgroundFetch, task } = setUp('ios')
    native.configure.mockRejectedValue({ code: 'configure', message: String(STATUS_DENIED) })
    native.status.mockResolvedValue(STATUS_DENIED)

    await expect(backgroundFetch.schedule(15, task)).resolves.toBeUndefined()
  })
})
