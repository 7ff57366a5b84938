import { Dimensions, type TextProps } from 'react-native'

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea'

interface Fiber {
  type: unknown
  memoizedProps: TextProps | null
  return: Fiber | null
}

/** react-native-web drops the scaling props, so they are read from the element's component. */
function getScaleLimit(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))
  const props: (TextProps | null)[] = []
  let fiber = (fiberEntry?.[1] as Fiber | undefined)?.return
  // Context providers stand between the element and its component; a string type is the parent element.
  for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return)
    props.push(fiber.memoizedProps)
  if (props.some((textProps) => textProps?.allowFontScaling === false)) return 1
  return Math.min(...props.map((textProps) => textProps?.maxFontSizeMultiplier ?? Infinity))
}

/** Nested text without a size of its own has grown with its parent. */
function inheritsFontSize(element: HTMLElement): boolean {
  return (
    element instanceof HTMLSpanElement &&
    getComputedStyle(element).fontSize === getComputedStyle(element.parentElement!).fontSize
  )
}

/** Enlarges text as the phone's text size setting does; browsers have no such setting. */
export function emulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions)
  Dimensions.get = (dimension) => Object.assign(getDimensions(dimension), { fontScale })

  const scaledElements = new WeakSet<HTMLElement>()
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      if (scaledElements.has(element)) continue
      scaledElements.add(element)
      if (inheritsFontSize(element)) continue
      const scale = Math.min(fontScale, getScaleLimit(element))
      const { fontSize, lineHeight } = getComputedStyle(element)
      element.style.fontSize = `calc(${fontSize} * ${scale})`
      if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`
    }
  }).observe(document.body, { childList: true, subtree: true })
}
