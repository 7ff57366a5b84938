/** Google's engine names a voice `<locale>-x-<code>-local`. Genders as Readium Speech lists them. */
const GOOGLE_VOICE_CODES: Record<string, { female: string[]; male: string[] }> = {
  'cmn-cn': { female: ['ccc', 'ssa'], male: ['ccd', 'cce'] },
  'cmn-tw': { female: ['ctc'], male: ['ctd', 'cte'] },
  'de-de': { female: ['dea', 'nfh'], male: ['deb', 'deg'] },
  'en-au': { female: ['aua', 'auc'], male: ['aub', 'aud'] },
  'en-gb': { female: ['gba', 'gbc', 'gbg'], male: ['gbb', 'gbd', 'rjs'] },
  'en-in': { female: ['ena', 'enc'], male: ['end', 'ene'] },
  'en-us': { female: ['iob', 'iog', 'sfg', 'tpc', 'tpf'], male: ['iol', 'iom', 'tpd'] },
  'es-es': { female: ['eea', 'eec', 'eee'], male: ['eed', 'eef'] },
  'es-us': { female: ['esc', 'sfb'], male: ['esd', 'esf'] },
  'fr-ca': { female: ['caa', 'cac'], male: ['cab', 'cad'] },
  'fr-fr': { female: ['fra', 'frc', 'vlf'], male: ['frb', 'frd'] },
  'it-it': { female: ['itb', 'kda'], male: ['itc', 'itd'] },
  'ja-jp': { female: ['htm', 'jab'], male: ['jac', 'jad'] },
  'ko-kr': { female: ['ism', 'kob'], male: ['koc', 'kod'] },
  'pt-br': { female: ['afs', 'pte'], male: ['ptd'] },
  'ru-ru': { female: ['dfc', 'ruc', 'rue'], male: ['rud', 'ruf'] },
  'vi-vn': { female: ['vic', 'vid', 'vif'], male: ['gft', 'vie'] },
}

/** Older Google voices contain `#female_1`; Samsung's end in `SMTf00` or `SMTm00`. */
const FEMALE_MARKER = /#female|-smtf\d/
const MALE_MARKER = /#male|-smtm\d/

/** Android does not report a voice's gender. Returns null if `voiceId` does not reveal it. */
export function findAndroidVoiceGender(voiceId: string): 'female' | 'male' | null {
  const id = voiceId.toLowerCase()
  if (FEMALE_MARKER.test(id)) return 'female'
  if (MALE_MARKER.test(id)) return 'male'

  const [, locale = '', code = ''] = /^(.+)-x-([a-z]+)-/.exec(id) ?? []
  const codes = GOOGLE_VOICE_CODES[locale]
  if (codes?.female.includes(code)) return 'female'
  return codes?.male.includes(code) ? 'male' : null
}
