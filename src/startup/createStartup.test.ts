import type { Services } from '@/services/createServices'

import { createStartup } from './createStartup'

const services = {} as Services

test('the screens and a headless task share one set of services', async () => {
  const createServices = jest.fn(() => Promise.resolve(services))
  const startup = createStartup(createServices, { reportError: jest.fn() })

  const results = await Promise.all([startup.loadServices(), startup.loadServices()])

  expect(results).toEqual([services, services])
  expect(createServices).toHaveBeenCalledTimes(1)
})

test('a failure is reported, and the next call tries again', async () => {
  const error = new Error('The database is locked')
  const createServices = jest.fn().mockRejectedValueOnce(error).mockResolvedValue(services)
  const reportError = jest.fn()
  const startup = createStartup(createServices, { reportError })

  expect(await startup.loadServices()).toBeNull()
  expect(reportError).toHaveBeenCalledWith(error)
  expect(await startup.loadServices()).toBe(services)
})
