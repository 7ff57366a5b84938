import { once } from 'node:events'
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http'
import type { AddressInfo } from 'node:net'
import { text as readText } from 'node:stream/consumers'
import { setTimeout as sleep } from 'node:timers/promises'

import type { CloudFakes } from './createCloudFakes'
import { isCloudHost } from './redirectCloudHosts'
import type { FakeRequest } from './types'

const LOOPBACK_ADDRESS = '127.0.0.1'
const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-headers': '*',
  'access-control-expose-headers': '*',
}

export interface CloudFakesServer {
  url: string
  close(): Promise<void>
}

async function answerRequest(
  fakes: CloudFakes,
  request: IncomingMessage,
  serverResponse: ServerResponse
): Promise<void> {
  const { method = 'GET', url: path = '' } = request
  if (method === 'OPTIONS' || path === '/health') {
    serverResponse.writeHead(200, CORS_HEADERS).end()
    return
  }
  if (!isCloudHost(path.split('/')[1] ?? '')) {
    serverResponse.writeHead(404, CORS_HEADERS).end()
    return
  }

  const { response, latencyMs } = fakes.handleRequest({
    method,
    url: new URL(`https:/${path}`),
    headers: request.headers as FakeRequest['headers'],
    body: await readText(request),
  })
  await sleep(latencyMs)
  if (response === 'hang') return
  if (response === 'reset') request.socket.destroy()
  else if (response === 'stall') serverResponse.writeHead(200, CORS_HEADERS).flushHeaders()
  else {
    serverResponse.writeHead(response.status, { ...CORS_HEADERS, ...response.headers })
    serverResponse.end(response.body)
  }
}

/** Serves both providers on one loopback port; 0 takes a free one. */
export async function serveCloudFakes(fakes: CloudFakes, port = 0): Promise<CloudFakesServer> {
  const server = createServer((request, response) => {
    answerRequest(fakes, request, response).catch(() => response.writeHead(500, CORS_HEADERS).end())
  })
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening')

  return {
    url: `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close()
      server.closeAllConnections()
      await once(server, 'close')
    },
  }
}
