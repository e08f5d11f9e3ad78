import { existsSync, readdirSync, readFileSync } from 'node:fs'
import { dirname, join } from 'node:path'

export interface ShippedPackage {
    readonly name: string
    readonly licence: string
    /** The package's licence and notice files; empty if it has none. */
    readonly text: string
}

interface Manifest {
    readonly license?: string | { readonly type: string }
    readonly dependencies?: Record<string, string>
}

/** What Expo and React Native depend on only to build an app. None of it is bundled. */
const BUILD_TOOLS = [
    /^@babel\/(?!runtime$)/,
    /^@expo\/(cli|config|env|fingerprint|image-utils|local-build|require-utils)/,
    /^@expo\/metro(-config)?$/,
    /^@jridgewell\//,
    /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
    /^@types\//,
    /^expo-modules-(autolinking|cli)$/,
    /^(babel-preset-expo|flow-parser|hermes-compiler|metro-source-map)$/,
    /^(find-up|plist|react-devtools-core|tinyglobby|ws|xml2js|yargs)$/,
]

const NOTICE_FILE = /^(licen[cs]e|copying|notice)/i

/** The app's dependencies and theirs in turn, without the build tools, sorted by name. */
export function shippedPackages(projectDir: string): ShippedPackage[] {
    const byName = new Map<string, ShippedPackage>()
    const folders = new Set([projectDir])
    // A set's iterator also visits what is added on the way.
    for (const folder of folders) {
        for (const name of Object.keys(manifestIn(folder).dependencies ?? {})) {
            if (BUILD_TOOLS.some((tool) => tool.test(name))) continue
            const installed = installedFolder(name, folder)
            folders.add(installed)
            if (!byName.has(name)) byName.set(name, describe(name, installed))
        }
    }
    return [...byName.values()].sort((a, b) =>
        a.name.localeCompare(b.name, 'en'),
    )
}

function describe(name: string, folder: string): ShippedPackage {
    const { license } = manifestIn(folder)
    const licence = typeof license === 'object' ? license.type : license
    const text = readdirSync(folder, { withFileTypes: true })
        .filter((entry) => entry.isFile() && NOTICE_FILE.test(entry.name))
        .map((entry) => entry.name)
        .sort((a, b) => a.localeCompare(b, 'en'))
        .map((file) => reflow(readFileSync(join(folder, file), 'utf8')))
        .join('\n\n')
    if (!licence && !text) throw new Error(`${name} states no licence.`)
    return { name, licence: licence ?? text.split('\n')[0], text }
}

/** Joins hard-wrapped lines, which would break raggedly on a phone. */
function reflow(text: string): string {
    return text
        .split(/\n\s*\n/)
        .map((paragraph) => paragraph.replaceAll(/\s+/g, ' ').trim())
        .filter(Boolean)
        .join('\n\n')
}

function manifestIn(folder: string): Manifest {
    return JSON.parse(
        readFileSync(join(folder, 'package.json'), 'utf8'),
    ) as Manifest
}

function installedFolder(name: string, from: string): string {
    const folder = join(from, 'node_modules', name)
    if (existsSync(folder)) return folder
    if (dirname(from) === from)
        throw new Error(`${name} is not installed. Run npm ci.`)
    return installedFolder(name, dirname(from))
}
