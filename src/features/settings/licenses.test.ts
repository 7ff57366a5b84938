import { dependencies } from '../../../package.json'
import { packages } from './licenses.json'

it('lists every production dependency; `npm run licenses` updates the list', () => {
  const listedNames = packages.map(({ name }) => name)

  expect(Object.keys(dependencies).filter((name) => !listedNames.includes(name))).toEqual([])
})
