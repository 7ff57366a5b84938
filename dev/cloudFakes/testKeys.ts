/** Keys that the fakes accept. They refuse any key that this file does not list. */
export const GOOGLE_TEST_KEY = 'google-test-key'
export const AZURE_TEST_KEY = 'azure-test-key'
export const AZURE_TEST_REGION = 'westeurope'

export const TEST_CREDENTIALS = {
  cloudA: { apiKey: GOOGLE_TEST_KEY, region: null },
  cloudB: { apiKey: AZURE_TEST_KEY, region: AZURE_TEST_REGION },
}

/** Each of these keys gets one of Google's errors. */
export const GOOGLE_FAILING_KEYS = {
  wrongType: 'google-wrong-type',
  apiDisabled: 'google-api-disabled',
  billingDisabled: 'google-billing-disabled',
  otherApis: 'google-other-apis',
  otherApp: 'google-other-app',
  suspended: 'google-suspended',
  rateLimited: 'google-rate-limited',
}

/** Each of these keys gets one of Azure's errors. */
export const AZURE_FAILING_KEYS = {
  disabled: 'azure-disabled',
  throttled: 'azure-throttled',
  quotaSpent: 'azure-quota-spent',
}
