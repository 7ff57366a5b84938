function failOnActWarning() {
  let consoleError: jest.SpiedFunction<typeof console.error>

  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error')
  })

  afterEach(() => {
    const messages = consoleError.mock.calls.map(([message]) => String(message))
    consoleError.mockRestore()
    expect(messages.filter((message) => message.includes('act('))).toEqual([])
  })
}

if (expect.getState().testPath?.endsWith('.tsx')) {
  // Navigation, sheets and queries set timers. Fake ones fire only while Testing Library advances
  // them, so none renders outside `act` or outlives its test file.
  jest.useFakeTimers()
  failOnActWarning()
}
