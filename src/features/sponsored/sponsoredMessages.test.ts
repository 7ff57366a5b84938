import type { SponsoredMessage } from '@/api/generated'

import { openSponsoredLink, reportView } from './sponsoredMessages'

function buildMessage(url = 'https://example.org'): SponsoredMessage {
  return {
    randomId: 'ab',
    title: 'Night trains',
    text: 'Book a bed.',
    url,
    buttonText: 'Open',
    isRecommended: false,
    sponsorInfo: null,
    additionalInfo: null,
  }
}

test('a view is reported once', async () => {
  const request = jest.fn().mockResolvedValue({})
  const message = buildMessage()
  await reportView({ request }, message)
  await reportView({ request }, message)
  expect(request.mock.calls).toEqual([[{ type: 'sponsored.view', randomId: 'ab' }]])
})

test('a view that failed is reported again', async () => {
  const request = jest.fn().mockRejectedValue(new Error('network'))
  const message = buildMessage()
  await reportView({ request }, message)
  await reportView({ request }, message)
  expect(request).toHaveBeenCalledTimes(2)
})

test.each(['https://example.org/a', 'HTTP://example.org', 'tg://resolve?domain=example'])(
  '%s opens even if the click cannot be reported',
  async (url) => {
    const openUrl = jest.fn()
    const request = jest.fn().mockRejectedValue(new Error('network'))
    await openSponsoredLink({ request }, { openUrl }, buildMessage(url))
    expect(openUrl).toHaveBeenCalledWith(url)
  }
)

test.each(['javascript:void(0)', 'tel:+12025550100', 'file:///a', 'intent://a', ' https://a.org'])(
  '%j does not open',
  async (url) => {
    const openUrl = jest.fn()
    const opening = openSponsoredLink({ request: jest.fn() }, { openUrl }, buildMessage(url))
    await expect(opening).rejects.toThrow('http, https or tg')
    expect(openUrl).not.toHaveBeenCalled()
  }
)
