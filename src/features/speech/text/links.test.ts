import { shortenLinks } from './links'

test.each([
  ['See https://www.example.org/news/2027/night-trains-return.', 'See example.org/….'],
  ['(https://example.org?campaign=spring-timetable)', '(example.org/…)'],
  ['Join https://t.me/city_news today', 'Join t.me/city_news today'],
  ['Either/or costs 3.50/kg', 'Either/or costs 3.50/kg'],
])('displays %j as %j', (text, expected) => {
  expect(shortenLinks(text)).toBe(expected)
})
