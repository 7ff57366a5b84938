/** `npm run dev`: starts the server, its worker, the cloud fakes, Metro and the browser preview. */
import { spawnSync } from 'node:child_process'
import { createServer } from 'node:net'
import { setTimeout } from 'node:timers/promises'

import { concurrently } from 'concurrently'

import { DEV_PORTS, getLoopbackUrl } from './addresses'
import { accounts, loginCode } from './fixtures/accounts.json'

const SERVER_DIRECTORY = 'server'

function exitWithMessage(message: string): never {
  console.error(message)
  process.exit(1)
}

function checkServerPackages(): void {
  const result = spawnSync('poetry', ['run', 'python', '-c', 'import earshot, uvicorn'], {
    cwd: SERVER_DIRECTORY,
  })
  if (result.error) exitWithMessage('Poetry is missing. Install it with: pipx install poetry')
  if (result.status !== 0) {
    exitWithMessage("The server's packages are missing. Run: poetry -C server install")
  }
}

/** The command prints its own one-line message if PostgreSQL is unreachable. */
function prepareDatabase(): void {
  const { status } = spawnSync('poetry', ['run', 'python', '-m', 'dev.migrate'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  })
  if (status !== 0) process.exit(1)
}

function checkPortIsFree(port: number): Promise<void> {
  return new Promise((resolve) => {
    const server = createServer()
      .on('error', () => exitWithMessage(`Port ${port} is in use. Stop the program that uses it.`))
      .listen(port, '127.0.0.1', () => server.close(() => resolve()))
  })
}

async function waitForUrl(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok) await setTimeout(250, null, { ref: false })
}

async function printAddressesWhenReady(): Promise<void> {
  const previewUrl = getLoopbackUrl(DEV_PORTS.preview)
  const serverUrl = getLoopbackUrl(DEV_PORTS.server)
  const metroUrl = getLoopbackUrl(DEV_PORTS.metro)
  await Promise.all([previewUrl, `${serverUrl}/health/ready`, `${metroUrl}/status`].map(waitForUrl))

  const usesTelegram = process.env.TELEGRAM_API_ID && process.env.TELEGRAM_API_HASH
  const login = usesTelegram
    ? 'your own Telegram account'
    : `${accounts[0]?.phone}, code ${loginCode}`
  console.log(`
  Earshot is running. Press Ctrl-C to stop.

  Preview     ${previewUrl}
  API server  ${serverUrl}
  Metro       ${metroUrl}
  Sign in     ${login}
`)
}

async function main(): Promise<void> {
  checkServerPackages()
  await Promise.all(Object.values(DEV_PORTS).map(checkPortIsFree))
  prepareDatabase()

  const { result } = concurrently(
    [
      {
        name: 'server',
        command: `poetry run python -m dev --port ${DEV_PORTS.server}`,
        cwd: SERVER_DIRECTORY,
      },
      { name: 'worker', command: 'poetry run python -m dev.worker', cwd: SERVER_DIRECTORY },
      { name: 'voices', command: `tsx dev/cloudFakes/main.ts --port ${DEV_PORTS.cloudFakes}` },
      { name: 'metro', command: `react-native start --port ${DEV_PORTS.metro} --no-interactive` },
      { name: 'preview', command: `vite dev/preview --port ${DEV_PORTS.preview} --logLevel warn` },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['auto'], padPrefix: true }
  )
  void printAddressesWhenReady()
  await result.catch(() => (process.exitCode = 1))
}

void main()
