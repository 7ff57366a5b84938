import { useTranslation } from 'react-i18next'

import { useServices } from '@/services/ServicesContext'
import type { Services } from '@/services/createServices'

import { createFormatter, type Formatter } from './createFormatter'

const formattersByServices = new WeakMap<Services, Map<string, Formatter>>()

/** Components share one formatter a language, and with it the cached Intl objects. */
function getFormatter(services: Services, language: string): Formatter {
  const formatters = formattersByServices.get(services) ?? new Map<string, Formatter>()
  formattersByServices.set(services, formatters)
  const formatter =
    formatters.get(language) ??
    createFormatter(services.i18n.getFixedT(language), language, services.platform)
  formatters.set(language, formatter)
  return formatter
}

export function useFormatter(): Formatter {
  const { i18n } = useTranslation()
  return getFormatter(useServices(), i18n.language)
}
