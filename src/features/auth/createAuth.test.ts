import { HOUR_MS, SECOND_MS } from '@/utils/duration'

import { LOGIN_CODE } from '../../../dev/fixtureServer/fixtures'
import { createEnvironment, startAuth, startSync } from '../../../test/startSync'
import { UnreadableSessionKeyError } from './sessionKey'

const PHONE = '+12025550100'
const PASSWORD_PHONE = '+12025550101'
const FLOODED_PHONE = '+12025550102'

async function startSignedIn() {
  const app = await startAuth()
  await app.auth.requestCode(PHONE)
  await app.auth.submitCode(LOGIN_CODE)
  return app
}

async function restart(app: Awaited<ReturnType<typeof startAuth>>) {
  await app.appContext.storage.flush()
  return startAuth(app)
}

describe('sign-in', () => {
  it('resumes at the code step after a kill', async () => {
    const app = await startAuth()
    await app.auth.requestCode(PHONE)

    const { auth } = await restart(app)
    await auth.submitCode(LOGIN_CODE)

    expect(auth.state.getState().session?.account.name).toBe('Alex')
  })

  it('resumes at the password step after a kill', async () => {
    const app = await startAuth()
    await app.auth.requestCode(PASSWORD_PHONE)
    await app.auth.submitCode(LOGIN_CODE)

    const { auth } = await restart(app)

    expect(auth.state.getState().step).toMatchObject({
      state: 'awaitingPassword',
      passwordHint: 'battery staple',
    })
  })

  it('stays at the code step after a wrong code', async () => {
    const { auth } = await startAuth()
    await auth.requestCode(PHONE)

    await expect(auth.submitCode('00000')).rejects.toMatchObject({ code: 'codeInvalid' })

    expect(auth.state.getState().step?.state).toBe('awaitingCode')
  })

  it('returns to the phone step, with the reason, after an expired code', async () => {
    const { auth, server } = await startAuth()
    await auth.requestCode(PHONE)
    server.refuseNext('/v1/sign-in/code', 'codeExpired')

    await expect(auth.submitCode(LOGIN_CODE)).rejects.toThrow()

    expect(auth.state.getState()).toMatchObject({
      step: null,
      endReason: 'codeExpired',
      lastPhone: PHONE,
    })
  })

  it('ignores a resent code that arrives after the user changed the number', async () => {
    const { auth } = await startAuth()
    await auth.requestCode(PHONE)

    const resend = auth.resendCode()
    auth.cancelSignIn()
    await resend

    expect(auth.state.getState().step).toBeNull()
  })

  it('refuses locally until a flood wait has passed, also after a restart', async () => {
    const app = await startAuth()
    await expect(app.auth.requestCode(FLOODED_PHONE)).rejects.toThrow()
    const { auth, clock, server } = await restart(app)

    await clock.advance(89 * SECOND_MS)
    await expect(auth.requestCode(FLOODED_PHONE)).rejects.toMatchObject({ code: 'floodWait' })
    expect(server.urls).toHaveLength(1)

    await clock.advance(SECOND_MS)
    await expect(auth.requestCode(FLOODED_PHONE)).rejects.toThrow()
    expect(server.urls).toHaveLength(2)
  })

  it('lets another number sign in during a flood wait', async () => {
    const { auth } = await startAuth()
    await expect(auth.requestCode(FLOODED_PHONE)).rejects.toThrow()

    await auth.requestCode(PHONE)

    expect(auth.state.getState().step?.phone).toBe(PHONE)
  })
})

describe('storage', () => {
  it('holds neither the token nor the phone number in the clear', async () => {
    const { appContext, auth, platform } = await startAuth()
    const readStore = async () => {
      await appContext.storage.flush()
      return [...platform.keyValueStore.records.values()].join()
    }

    await auth.requestCode(PHONE)
    expect(await readStore()).not.toContain(PHONE.slice(1))
    await auth.submitCode(LOGIN_CODE)
    expect(await readStore()).not.toContain(auth.state.getState().sessionToken)
  })

  it('cannot open the session without the keystore’s key', async () => {
    const app = await startSignedIn()
    app.platform.secureStore.secrets.clear()

    const { auth } = await restart(app)

    expect(auth.state.getState()).toMatchObject({ session: null, endReason: 'tokenInvalid' })
  })

  it('keeps the session when the keystore is unreadable for one start', async () => {
    const app = await startSignedIn()
    jest.spyOn(app.platform.secureStore, 'get').mockRejectedValueOnce(new Error('Locked'))
    await expect(restart(app)).rejects.toThrow(UnreadableSessionKeyError)

    const { auth } = await restart(app)

    expect(auth.state.getState().session).not.toBeNull()
  })
})

describe('the end of a session', () => {
  it('records a revocation that arrives while connected', async () => {
    const { account, auth, clock } = await startSync()

    account.revokeSessions()
    await clock.advance(0)

    expect(auth.state.getState()).toMatchObject({ session: null, endReason: 'sessionRevoked' })
  })

  it('logs an expired session out at Telegram', async () => {
    const environment = createEnvironment()
    environment.server.refuseNext('auth', 'sessionExpired')

    const { account } = await startSync({ environment })

    expect(account.sessions[0]?.state).toBe('signedOut')
  })

  it('is not caused by the credentials of an earlier session', async () => {
    const { auth } = await startSignedIn()
    const credentials = auth.getCredentials(auth.state.getState().session!)
    await auth.signOut()
    await auth.requestCode(PHONE)
    await auth.submitCode(LOGIN_CODE)

    credentials.endSession('sessionRevoked')

    expect(auth.state.getState().session).not.toBeNull()
  })

  it('signs out at once while offline', async () => {
    const { auth, server } = await startSignedIn()
    server.setOnline(false)

    await auth.signOut()

    expect(auth.state.getState()).toMatchObject({ session: null, sessionToken: null })
  })

  it('sends an offline sign-out later, to the server that issued the token', async () => {
    const app = await startSignedIn()
    const { clock, server } = app
    server.setOnline(false)
    await app.auth.signOut()
    app.appContext.appSettings.setState({ serverUrl: 'https://other.test' })
    const { auth } = await restart(app)

    server.setOnline(true)
    await clock.advance(0)

    expect(server.urls.at(-1)).toBe('wss://earshot.test/v1/stream')
    expect(server.getAccount().sessions[0]?.state).toBe('signedOut')
    expect(auth.state.getState().pendingSignOuts).toEqual([])
  })

  it('retries a sign-out until it is acknowledged', async () => {
    const { auth, clock, listRequests, server } = await startSignedIn()
    server.refuseNext('signout', 'telegramUnavailable')
    server.refuseNext('signout', 'sessionBusy')

    await auth.signOut()
    await clock.advance(HOUR_MS)

    expect(listRequests('signout')).toHaveLength(3)
  })
})
