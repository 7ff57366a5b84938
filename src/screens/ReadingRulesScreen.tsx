import { useNavigation } from '@react-navigation/native'
import Copy from 'lucide-react-native/icons/copy'
import Funnel from 'lucide-react-native/icons/funnel'
import Newspaper from 'lucide-react-native/icons/newspaper'
import Scissors from 'lucide-react-native/icons/scissors'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { Card, RadioRow, Row, Screen, Section, SwitchRow } from '@/components'
import { readingRulesSchema } from '@/features/speech/readingRules'
import { useFormatter } from '@/i18n/useFormatter'
import { useAccountServices, useServices } from '@/services/ServicesContext'

import { MaxPostAgeRow } from './readingRules/MaxPostAgeRow'
import { MuteWordsSection } from './readingRules/MuteWordsSection'
import { PronunciationsSection } from './readingRules/PronunciationsSection'

function ExcludedPostsRow(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatNumber } = useFormatter()
  const excludedCount = useStore(useAccountServices().posts.state, (state) => state.excludedCount)
  return (
    <Row
      title={t('upNext.excluded.title')}
      icon={Funnel}
      value={formatNumber(excludedCount)}
      hasChevron
      onPress={() => navigation.navigate('ExcludedPosts', undefined, { pop: true })}
    />
  )
}

export function ReadingRulesScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { readingRules } = useServices()
  const rules = useStore(readingRules)

  return (
    <Screen title={t('rules.title')} onBack={navigation.goBack}>
      <Section title={t('rules.saveTime')}>
        <Card>
          <SwitchRow
            title={t('rules.footers.title')}
            subtitle={t('rules.footers.description')}
            icon={Scissors}
            isOn={rules.omitsFooters}
            onChange={(omitsFooters) => readingRules.setState({ omitsFooters })}
          />
          <SwitchRow
            title={t('rules.duplicates.title')}
            subtitle={t('rules.duplicates.description')}
            icon={Copy}
            isOn={rules.excludesDuplicates}
            onChange={(excludesDuplicates) => readingRules.setState({ excludesDuplicates })}
          />
          <SwitchRow
            title={t('rules.headlines.title')}
            subtitle={t('rules.headlines.description')}
            icon={Newspaper}
            isOn={rules.isHeadlinesOnly}
            onChange={(isHeadlinesOnly) => readingRules.setState({ isHeadlinesOnly })}
          />
          <MaxPostAgeRow />
          <ExcludedPostsRow />
        </Card>
      </Section>
      <Section title={t('rules.sender.title')}>
        <Card radioGroupLabel={t('rules.sender.title')}>
          {readingRulesSchema.shape.senderMode.options.map((senderMode) => (
            <RadioRow
              key={senderMode}
              title={t(`rules.sender.${senderMode}`)}
              isSelected={rules.senderMode === senderMode}
              onSelect={() => readingRules.setState({ senderMode })}
            />
          ))}
        </Card>
      </Section>
      <MuteWordsSection />
      <PronunciationsSection />
    </Screen>
  )
}
