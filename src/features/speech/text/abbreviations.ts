function toSet(...wordLists: string[]): ReadonlySet<string> {
  return new Set(wordLists.join(' ').split(' '))
}

/**
 * Abbreviations that stand before a name, so that their full stop ends no sentence. A lower-case
 * entry also matches with a capital first letter.
 */
export const NAME_PREFIXES = toSet(
  'mr mrs ms dr prof st mt ft gen col lt sgt capt gov sen rep rev hon pres vs approx incl feat',
  'mme mlle mm ste cf av bd sr sra srta dra lic ing avv dott sig hr fr bzw ca ggf vgl inkl sog mio mrd',
  'TP Tp TS ThS PGS GS BS EE jl ul al doç',
  'ул пр просп пер пл наб бул пос дер обл оз им св проф акад ген тов гр дж см ср напр англ ст',
  'вул ім смт пров'
)

/** Lower-case abbreviations that end no sentence when a number follows. */
export const NUMBER_PREFIXES = toSet(
  'no nos nr n° nº pp art sec fig vol ch tel est rs abs núm pág',
  'jan feb mar apr jun jul aug sep sept oct nov dec',
  'стр рис табл гл кв корп тел ок руб тыс млн млрд коп грн тис'
)

/** Words that show a new sentence after an abbreviation such as `U.S.`, which can also end one. */
export const SENTENCE_OPENERS = toSet(
  'A After An And But Did For He How However I If In It Many Meanwhile More Now Our She So That',
  'The There These They This We What When Where Who Why You',
  'В Во Как Мы На Но Однако Он Она Они По После При Также Это Я'
)

/** Languages that write an ordinal number with a full stop, as in `am 3. Oktober`. */
export const ORDINAL_STOP_LANGUAGES = toSet('cs da de et fi hr hu is lv nb pl sk sl sr tr')
