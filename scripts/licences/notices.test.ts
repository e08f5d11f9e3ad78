import { readFileSync } from 'node:fs'

import { dependencies } from '../../package.json'
import { NOTICES_FILE, noticesFor } from './notices'

const notices = noticesFor(process.cwd())
const find = (name) => notices.packages.find((entry) => entry.name === name)

it('is committed as generated: after changing a dependency, run `npm run licences`', () => {
    const committed = JSON.parse(readFileSync(NOTICES_FILE, 'utf8'))
    expect(committed.packages).toEqual(notices.packages)
    expect(committed.texts).toEqual(notices.texts)
})

it('names every dependency and what they bring along, but no tool', () => {
    expect(Object.keys(dependencies).filter((name) => !find(name))).toEqual([])
    expect(find('scheduler').licence).toBe('MIT')
    expect(['jest', 'metro', '@expo/cli'].filter(find)).toEqual([])
})

it("carries each package's own text, the font's included", () => {
    const textOf = (name) => notices.texts[find(name).textIndex]
    expect(textOf('geomagnetism')).toContain('Apache License')
    expect(textOf('@expo-google-fonts/ibm-plex-sans')).toMatch(
        /SIL Open Font License/i,
    )
})
