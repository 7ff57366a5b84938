// Hermes has no Intl.PluralRules, and i18next would then silently apply English rules to Russian.
// Forcing the polyfill makes tests and the preview run the same rules as a phone.
import '@formatjs/intl-pluralrules/polyfill-force.js'
import '@formatjs/intl-pluralrules/locale-data/en.js'
import '@formatjs/intl-pluralrules/locale-data/fr.js'
import '@formatjs/intl-pluralrules/locale-data/ja.js'
import '@formatjs/intl-pluralrules/locale-data/ko.js'
import '@formatjs/intl-pluralrules/locale-data/ru.js'
import '@formatjs/intl-pluralrules/locale-data/vi.js'
import '@formatjs/intl-pluralrules/locale-data/zh.js'
