import { createContext, useContext } from 'react'

import type { AccountServices } from './createAccountServices'
import type { Services } from './createServices'

export const ServicesContext = createContext<Services | null>(null)
export const AccountServicesContext = createContext<AccountServices | null>(null)

export function useServices(): Services {
  const services = useContext(ServicesContext)
  if (!services) throw new Error('useServices requires a ServicesContext provider')
  return services
}

/** For screens that exist only while an account is signed in. */
export function useAccountServices(): AccountServices {
  const services = useContext(AccountServicesContext)
  if (!services) throw new Error('useAccountServices requires a signed-in account')
  return services
}
