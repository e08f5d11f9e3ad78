import { shippedPackages } from './shippedPackages'

export const NOTICES_FILE = 'src/screens/more/about/licences.json'

/** What the Licences screen shows. A text that several packages share is kept once. */
export function noticesFor(projectDir: string) {
    const packages = shippedPackages(projectDir)
    const texts = [...new Set(packages.map(({ text }) => text))]
    return {
        packages: packages.map(({ name, licence, text }) => ({
            name,
            licence,
            textIndex: texts.indexOf(text),
        })),
        texts,
    }
}
