/** Chats of the default fixture account whose unread posts are plain English text. */
export const WORLD_BRIEFING = {
  chatId: -1000000001001,
  title: 'World Briefing',
  firstUnreadId: 101,
}
export const TECH_DAILY = { chatId: -1000000001002, title: 'Tech Daily', firstUnreadId: 201 }

/** The first post of the second chat repeats the first post of the first. */
export const CHATS_WITH_DUPLICATE = ['City Transit Alerts', 'Riverside Neighbours']
