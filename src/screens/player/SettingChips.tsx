import { useNavigation } from '@react-navigation/native'
import Gauge from 'lucide-react-native/icons/gauge'
import InfinityIcon from 'lucide-react-native/icons/infinity'
import Layers from 'lucide-react-native/icons/layers'
import MicVocal from 'lucide-react-native/icons/mic-vocal'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { useStore } from 'zustand'

import { Chip } from '@/components'
import { formatRate, formatSpokenRate } from '@/features/voices/formatVoice'
import { selectActiveProfile } from '@/features/voices/voiceProfile'
import { SpeedSheet } from '@/screens/voices/SpeedSheet'
import { VoiceProfileSheet } from '@/screens/voices/VoiceProfileSheet'
import { useServices } from '@/services/ServicesContext'
import { SPACING } from '@/theme'

export function SettingChips(): ReactElement {
  const { t, i18n } = useTranslation()
  const navigation = useNavigation()
  const { profiles, modeSettings } = useServices()
  const profile = useStore(profiles.state, selectActiveProfile)
  const mode = useStore(modeSettings, (settings) => settings.mode)
  const [openSheet, setOpenSheet] = useState<'profile' | 'speed' | null>(null)
  const modeName = t(`modes.${mode}.title`)

  return (
    <>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        <Chip
          label={profile.name}
          spokenLabel={t('player.voice', { name: profile.name })}
          icon={MicVocal}
          onPress={() => setOpenSheet('profile')}
          style={styles.chip}
        />
        <Chip
          label={formatRate(profile.rate, i18n.language)}
          spokenLabel={t('player.speed', { speed: formatSpokenRate(t, profile.rate) })}
          icon={Gauge}
          onPress={() => setOpenSheet('speed')}
          style={styles.chip}
        />
        <Chip
          label={modeName}
          spokenLabel={t('player.mode', { mode: modeName })}
          icon={mode === 'batch' ? Layers : InfinityIcon}
          onPress={() => navigation.navigate('Modes')}
          style={styles.chip}
        />
      </ScrollView>
      <VoiceProfileSheet isVisible={openSheet === 'profile'} onClose={() => setOpenSheet(null)} />
      <SpeedSheet isVisible={openSheet === 'speed'} onClose={() => setOpenSheet(null)} />
    </>
  )
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  chips: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  chip: { flexGrow: 1 },
})
