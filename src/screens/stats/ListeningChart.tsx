import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { BarChart } from 'react-native-gifted-charts'

import { AppText } from '@/components'
import { useFormatter } from '@/i18n/useFormatter'
import { SPACING, useTheme } from '@/theme'

import { buildBars } from './buildBars'
import type { PeriodStats } from './usePeriodStats'

const PLOT_HEIGHT = 112
/** Keeps a bar with no listening visible as a baseline. */
const MIN_BAR_HEIGHT = 3
const LABEL_HEIGHT = 22
const LABEL_WIDTH = 72
/** The labels have fixed positions; the chart's text equivalent carries the same figures. */
const MAX_LABEL_FONT_SCALE = 1.2

type ListeningChartProps = { stats: PeriodStats }

export function ListeningChart({ stats }: ListeningChartProps): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const formatter = useFormatter()
  const [width, setWidth] = useState(0)

  const bars = buildBars(stats, formatter)
  const isWeek = stats.kind === 'week'
  const spacing = isWeek ? SPACING.md : 3
  const barWidth = (width - spacing * (bars.length - 1)) / bars.length
  const maxSeconds = Math.max(1, ...bars.map((bar) => bar.seconds))
  const peakIndex = bars.findIndex((bar) => bar.seconds === maxSeconds)
  const getBarHeight = (seconds: number): number =>
    Math.max(MIN_BAR_HEIGHT, (seconds / maxSeconds) * PLOT_HEIGHT)
  const getCenteredLeft = (index: number): number =>
    index * (barWidth + spacing) + (barWidth - LABEL_WIDTH) / 2

  const caption = t(stats.kind === 'day' ? 'stats.minutesByHour' : 'stats.minutesByDay')
  const spokenBars = bars
    .filter((bar) => bar.seconds > 0)
    .map((bar) => `${bar.spokenLabel}: ${formatter.formatSpokenDuration(bar.seconds)}`)
  const description = [
    caption,
    ...(spokenBars.length > 0 ? spokenBars : [t('stats.noListening')]),
  ].join('. ')

  function formatMinutes(seconds: number): string {
    return seconds < 30 ? '<1' : formatter.formatNumber(Math.round(seconds / 60))
  }

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View aria-hidden style={styles.chart}>
        {width > 0 && (
          <View style={styles.plot}>
            <BarChart
              data={bars.map(({ seconds, isCurrent }) => ({
                value: getBarHeight(seconds),
                frontColor:
                  seconds === 0 ? colors.border : isCurrent ? colors.primary : colors.chartBar,
              }))}
              width={width}
              height={PLOT_HEIGHT}
              maxValue={PLOT_HEIGHT}
              barWidth={barWidth}
              barBorderRadius={isWeek ? 6 : 2}
              spacing={spacing}
              initialSpacing={0}
              endSpacing={0}
              yAxisLabelWidth={0}
              yAxisExtraHeight={0}
              yAxisThickness={0}
              xAxisThickness={0}
              hideAxesAndRules
              disablePress
              disableScroll
            />
          </View>
        )}
        {bars.map(({ seconds }, index) =>
          seconds > 0 && (isWeek || index === peakIndex) ? (
            <ChartLabel
              key={index}
              text={formatMinutes(seconds)}
              left={getCenteredLeft(index)}
              top={PLOT_HEIGHT - getBarHeight(seconds)}
              isCentered
            />
          ) : null
        )}
        {bars.map(({ axisLabel }, index) =>
          axisLabel ? (
            <ChartLabel
              key={index}
              text={axisLabel}
              left={stats.kind === 'day' ? index * (barWidth + spacing) : getCenteredLeft(index)}
              top={LABEL_HEIGHT + PLOT_HEIGHT + SPACING.xs}
              isCentered={stats.kind !== 'day'}
            />
          ) : null
        )}
      </View>
      <AppText aria-hidden variant="caption" color="textSecondary" isCentered>
        {spokenBars.length > 0 ? caption : t('stats.noListening')}
      </AppText>
    </View>
  )
}

type ChartLabelProps = { text: string; left: number; top: number; isCentered: boolean }

function ChartLabel({ text, left, top, isCentered }: ChartLabelProps): ReactElement {
  return (
    <AppText
      variant="caption"
      color="textSecondary"
      isCentered={isCentered}
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      style={[styles.label, { left, top }]}
    >
      {text}
    </AppText>
  )
}

const styles = StyleSheet.create({
  chart: { height: PLOT_HEIGHT + 2 * LABEL_HEIGHT + SPACING.sm, pointerEvents: 'none' },
  plot: { left: 0, position: 'absolute', right: 0, top: LABEL_HEIGHT },
  label: { position: 'absolute', width: LABEL_WIDTH },
})
