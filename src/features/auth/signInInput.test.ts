import { parseCode, parsePhone, splitPhone } from './signInInput'

describe('parsePhone', () => {
  it.each([
    ['spaces', '91 234 56 78', 'VN'],
    ['dashes and a national zero', '091-234-5678', 'VN'],
    ['the calling code without a plus sign', '84912345678', 'VN'],
    ['a plus sign under another country', '+84 91 234 56 78', 'US'],
    ['00 where the country dials 011', '0084912345678', 'US'],
    ['00 where the country dials 001', '0084912345678', 'KR'],
    ['the country’s own international prefix', '0011 84 912345678', 'AU'],
    ['brackets around the calling code', '(+84) 91 234 5678', 'US'],
    ['a bracketed national zero', '+84 (0)91 234 5678', 'FR'],
    ['full-width characters', '＋８４　９１２３４５６７８', 'JP'],
    ['Arabic-Indic digits', '٠٩١٢٣٤٥٦٧٨', 'VN'],
    ['the direction marks of a copied contact', '\u202a+84 91 234 56 78\u202c ', 'US'],
  ] as const)('accepts %s', (_, input, country) => {
    expect(parsePhone(input, country)).toBe('+84912345678')
  })

  it('accepts Russia’s national 8', () => {
    expect(parsePhone('8 (912) 345-67-89', 'RU')).toBe('+79123456789')
  })

  it('accepts Telegram’s anonymous numbers', () => {
    expect(parsePhone('+888 0123 4567', 'US')).toBe('+88801234567')
  })

  it.each(['', '202 555', 'call me', '2025550100123456789'])('refuses "%s"', (input) => {
    expect(parsePhone(input, 'US')).toBeNull()
  })
})

describe('splitPhone', () => {
  it('moves a pasted calling code into the country', () => {
    expect(splitPhone('+33612345678', 'US')).toEqual({ text: '6 12 34 56 78', country: 'FR' })
  })

  it('leaves an incomplete number as typed', () => {
    expect(splitPhone('+33 6 12', 'US')).toEqual({ text: '+33 6 12', country: 'US' })
  })
})

it.each(['48 152', '４８１５２', 'Login code: 48152. Do not give it to anyone in 2027.'])(
  'finds the code in "%s"',
  (input) => {
    expect(parseCode(input, 5)).toBe('48152')
  }
)
