import type { CountryCode } from 'libphonenumber-js/min'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { AppText, Icon, OptionSheet, Touchable } from '@/components'
import { getCountry, listCountries } from '@/features/auth/countries'
import { useServices } from '@/services/ServicesContext'
import { createThemedStyles, RADIUS, SPACING } from '@/theme'

type CountryPickerProps = { value: CountryCode; onChange(country: CountryCode): void }

export function CountryPicker({ value, onChange }: CountryPickerProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const locale = useStore(useServices().appSettings, (settings) => settings.locale)
  const [isOpen, setIsOpen] = useState(false)
  const { name, callingCode } = getCountry(value, locale)
  const options = useMemo(
    () =>
      (isOpen ? listCountries(locale) : []).map((country) => ({
        value: country.code,
        label: country.name,
        detail: country.callingCode,
        keywords: `${country.englishName} ${country.code}`,
      })),
    [isOpen, locale]
  )

  return (
    <>
      <Touchable
        role="button"
        label={t('signIn.phone.countryLabel', { name, callingCode })}
        background="surface"
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText>{`${value} ${callingCode}`}</AppText>
        <Icon icon={ChevronDown} size={16} />
      </Touchable>
      <OptionSheet
        isVisible={isOpen}
        title={t('signIn.phone.country')}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: 'center',
    borderColor: colors.controlBorder,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
  },
}))
