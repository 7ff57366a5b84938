import { createTestContext } from '../../test/createTestContext'

test('a clean-up that is registered after the account has closed runs at once', async () => {
  const { context, close } = await createTestContext()
  const cleanUp = jest.fn()
  close()
  context.onClose(cleanUp)
  expect(cleanUp).toHaveBeenCalledTimes(1)
})
