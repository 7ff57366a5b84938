import axios from 'axios'

import { createEnvironment } from '../../test/startSync'
import { getServerInfo } from './http'

const SERVER_URL = 'https://earshot.test'

it.each([
  ['a captive portal’s page', 200, '<html>Log in</html>', 'invalidResponse'],
  ['another site’s 404', 404, 'Not found', 'invalidResponse'],
  ['a proxy’s 502', 502, 'Bad gateway', 'serverUnavailable'],
  ['a refusal', 429, { error: 'rateLimited', retryAfter: 5 }, 'rateLimited'],
])('reports %s by its cause', async (_, status, data, code) => {
  const { clock, server } = createEnvironment()
  const http = axios.create({
    adapter: (config) => Promise.resolve({ status, data, config, headers: {}, statusText: '' }),
  })

  const request = getServerInfo({ clock, network: { ...server.network, http } }, SERVER_URL)

  await expect(request).rejects.toMatchObject({ code })
})

it('tells an unreachable server from a phone that is offline', async () => {
  const { platform, server } = createEnvironment()

  server.isReachable = false
  await expect(getServerInfo(platform, SERVER_URL)).rejects.toMatchObject({
    code: 'serverUnavailable',
  })
  server.setOnline(false)
  await expect(getServerInfo(platform, SERVER_URL)).rejects.toMatchObject({ code: 'network' })
})
