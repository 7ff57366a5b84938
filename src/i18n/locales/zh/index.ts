import common from './common.json'
import feedback from './feedback.json'
import history from './history.json'
import languages from './languages.json'
import modes from './modes.json'
import player from './player.json'
import rules from './rules.json'
import settings from './settings.json'
import signIn from './signIn.json'
import sources from './sources.json'
import spoken from './spoken.json'
import stats from './stats.json'
import upNext from './upNext.json'
import voices from './voices.json'

export const zh = {
  common,
  feedback,
  history,
  languages,
  modes,
  player,
  rules,
  settings,
  signIn,
  sources,
  spoken,
  stats,
  upNext,
  voices,
}
