/** What `NativeEventEmitter` requires of a native module. */
export const EMITTER_METHODS = { addListener() {}, removeListeners() {} }

/** A native method that resolves to `result`. */
export function mockResolving<Result = undefined>(result?: Result) {
  return jest.fn<Promise<Result | undefined>, unknown[]>(() => Promise.resolve(result))
}

export function createNetInfoModule() {
  return {
    ...EMITTER_METHODS,
    configure() {},
    getCurrentState: mockResolving({ type: 'wifi', isConnected: true }),
  }
}

export function createNotifeeModule() {
  return {
    ...EMITTER_METHODS,
    ANDROID_API_LEVEL: 36,
    cancelAllNotificationsWithIds: mockResolving(),
    cancelNotification: mockResolving(),
    cancelTriggerNotification: mockResolving(),
    createChannel: mockResolving(),
    createTriggerNotification: mockResolving(),
    displayNotification: mockResolving(),
    getInitialNotification: mockResolving<object | null>(null),
    getNotificationSettings: mockResolving({ authorizationStatus: 1 }),
    isBatteryOptimizationEnabled: mockResolving(true),
    isChannelBlocked: mockResolving(false),
    openNotificationSettings: mockResolving(),
    requestPermission: mockResolving({ authorizationStatus: 1 }),
  }
}

export function createTimerModule() {
  return {
    ...EMITTER_METHODS,
    start: jest.fn(),
    stop: jest.fn(),
    setTimeout: jest.fn<void, [number, number]>(),
  }
}

export function createFetchModule() {
  const statusAvailable = 2
  return {
    ...EMITTER_METHODS,
    configure: mockResolving(statusAvailable),
    status: mockResolving(statusAvailable),
    stop: mockResolving(true),
    finish: jest.fn(),
  }
}

export function createAsyncStorageModule(maxVariableCount = Infinity) {
  const rows = new Map<string, string>()

  function bindVariables<Item>(items: Item[]) {
    if (items.length > maxVariableCount) throw new Error('too many SQL variables')
    return items
  }

  return {
    getKeys: () => Promise.resolve([...rows.keys()]),
    getValues: (_database: string, keys: string[]) =>
      Promise.resolve(bindVariables(keys).map((key) => ({ key, value: rows.get(key) ?? null }))),
    setValues: jest.fn((_database: string, entries: { key: string; value: string }[]) =>
      Promise.resolve(bindVariables(entries).forEach(({ key, value }) => rows.set(key, value)))
    ),
    removeValues: (_database: string, keys: string[]) =>
      Promise.resolve(bindVariables(keys).forEach((key) => rows.delete(key))),
  }
}

/** Both systems' modules have the same methods and results. */
export function createKeychainModule(passwords = new Map<string, string>()) {
  type Options = { service: string }
  return {
    setGenericPasswordForOptions: jest.fn(({ service }: Options, _name: string, password: string) =>
      Promise.resolve(passwords.set(service, password) && { service })
    ),
    getGenericPasswordForOptions: ({ service }: Options) =>
      Promise.resolve(passwords.has(service) && { service, password: passwords.get(service) }),
    resetGenericPasswordForOptions: ({ service }: Options) =>
      Promise.resolve(passwords.delete(service)),
    getAllGenericPasswordServices: () => Promise.resolve([...passwords.keys()]),
  }
}
