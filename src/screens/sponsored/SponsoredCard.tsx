import ExternalLink from 'lucide-react-native/icons/external-link'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { SponsoredMessage } from '@/api/generated'
import { AppText, Button, Card, useSnackbar } from '@/components'
import { isOpenable, openSponsoredLink } from '@/features/sponsored/sponsoredMessages'
import { useSponsoredMessage } from '@/features/sponsored/useSponsoredMessage'
import { useAccountServices, useServices } from '@/services/ServicesContext'
import { SPACING } from '@/theme'

type SponsoredCardProps = {
  chatId: number
  /** Whether the whole card is inside the viewport of the focused screen. */
  isOnScreen: boolean
}

export function SponsoredCard({ chatId, isOnScreen }: SponsoredCardProps): ReactElement | null {
  const { t } = useTranslation()
  const { system } = useServices().platform
  const { connection } = useAccountServices()
  const showSnackbar = useSnackbar()
  const message = useSponsoredMessage(chatId, isOnScreen)
  if (!message) return null

  function openLink(sponsoredMessage: SponsoredMessage): void {
    openSponsoredLink(connection, system, sponsoredMessage).catch(() =>
      showSnackbar({ message: t('upNext.sponsored.openFailed') })
    )
  }

  const sponsorDetails = [message.sponsorInfo, message.additionalInfo].filter(Boolean).join('\n')
  return (
    <Card isPadded>
      <View accessible style={styles.texts}>
        <AppText variant="caption" weight="semiBold" color="primaryText">
          {t(message.isRecommended ? 'upNext.sponsored.recommended' : 'upNext.sponsored.label')}
        </AppText>
        <AppText weight="semiBold">{message.title}</AppText>
        <AppText>{message.text}</AppText>
        {sponsorDetails !== '' && (
          <AppText variant="caption" color="textSecondary">
            {sponsorDetails}
          </AppText>
        )}
      </View>
      {isOpenable(message) && (
        <Button
          label={message.buttonText}
          variant="tonal"
          icon={ExternalLink}
          onPress={() => openLink(message)}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.xs },
})
