import type { CodeRequested, PasswordRequired, ServerInfo, SignedIn } from '@/api/generated'
import {
  zCodeRequest,
  zPasswordRequest,
  zPhoneRequest,
  zResendRequest,
} from '@/api/generated/zod.gen'

import { Refusal, type AccountRegistry, type FixtureAccount } from './accounts'
import { ACCOUNT_FIXTURES, LOGIN_CODE } from './fixtures'

export type HttpRoutes = Record<string, (body: unknown) => unknown>

/** The HTTP API by path. A sign-in token is the name of its account. */
export function createHttpRoutes(registry: AccountRegistry): HttpRoutes {
  function sendCode({ fixture }: FixtureAccount): CodeRequested {
    const floodWait = /^FLOOD_WAIT_(\d+)$/.exec(fixture.signInError ?? '')
    if (floodWait) throw new Refusal('floodWait', Number(floodWait[1]))
    if (fixture.signInError === 'PHONE_NUMBER_BANNED') throw new Refusal('phoneBanned')
    return {
      state: 'awaitingCode',
      signInToken: fixture.name,
      delivery: 'app',
      codeLength: LOGIN_CODE.length,
      emailPattern: null,
      fragmentUrl: null,
    }
  }

  function completeSignIn(account: FixtureAccount): SignedIn {
    const sessionToken = registry.issueToken(registry.createSession(account))
    return { state: 'ready', sessionToken, account: account.profile }
  }

  return {
    '/v1/info': (): ServerInfo => ({ version: '1.0.0', isFeedbackEnabled: true }),
    '/v1/feedback': () => '',
    '/v1/sign-in/phone'(body) {
      const { phone } = zPhoneRequest.parse(body)
      const fixture = ACCOUNT_FIXTURES.find((account) => account.phone === phone)
      if (!fixture) throw new Refusal('phoneInvalid')
      return sendCode(registry.getAccount(fixture.name))
    },
    '/v1/sign-in/resend': (body) =>
      sendCode(registry.getAccount(zResendRequest.parse(body).signInToken)),
    '/v1/sign-in/code'(body): SignedIn | PasswordRequired {
      const { signInToken, code } = zCodeRequest.parse(body)
      const account = registry.getAccount(signInToken)
      const { signInError, password, passwordHint = null } = account.fixture
      if (code !== LOGIN_CODE) throw new Refusal('codeInvalid')
      if (signInError === 'PHONE_NUMBER_UNOCCUPIED') throw new Refusal('phoneUnregistered')
      return password
        ? { state: 'awaitingPassword', signInToken, passwordHint }
        : completeSignIn(account)
    },
    '/v1/sign-in/password'(body) {
      const { signInToken, password } = zPasswordRequest.parse(body)
      const account = registry.getAccount(signInToken)
      if (password !== account.fixture.password) throw new Refusal('passwordInvalid')
      return completeSignIn(account)
    },
  }
}
