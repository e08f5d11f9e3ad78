import { execFileSync } from 'node:child_process'
import {
    cpSync,
    existsSync,
    globSync,
    mkdtempSync,
    readFileSync,
    rmSync,
    symlinkSync,
} from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import plist from '@expo/plist'

const ROOT = join(__dirname, '../..')
let scratch

const read = (pattern) =>
    readFileSync(join(scratch, globSync(pattern, { cwd: scratch })[0]), 'utf8')
const expo = (...args) =>
    execFileSync(
        process.execPath,
        [join(ROOT, 'node_modules/expo/bin', args[0]), ...args.slice(1)],
        {
            cwd: scratch,
            encoding: 'utf8',
            stdio: 'pipe',
            env: {
                ...process.env,
                EXPO_OFFLINE: '1',
                EXPO_NO_TELEMETRY: '1',
                CI: '1',
            },
        },
    )

beforeAll(() => {
    scratch = mkdtempSync(join(tmpdir(), 'native-projects-'))
    for (const name of [
        'app.config.ts',
        'package.json',
        'assets',
        'src/plugins',
        'src/i18n',
    ]) {
        cpSync(join(ROOT, name), join(scratch, name), { recursive: true })
    }
    symlinkSync(
        join(ROOT, 'node_modules'),
        join(scratch, 'node_modules'),
        'junction',
    )
    expo('cli', 'prebuild', '--no-install')
}, 180_000)

afterAll(() => rmSync(scratch, { recursive: true }))

function permissionsIn(manifest) {
    const tags =
        manifest.replace(/<!--.*?-->/gs, '').match(/<uses-permission[^>]*>/g) ??
        []
    return tags.map((tag) => ({
        name: /android:name="([^"]+)"/
            .exec(tag)[1]
            .replace('android.permission.', ''),
        removed: tag.includes('tools:node="remove"'),
    }))
}

/** The manifests of the packages that a build would link, which Gradle merges into the app's. */
function libraryManifests() {
    const { dependencies } = JSON.parse(
        expo(
            'autolinking',
            'react-native-config',
            '--platform',
            'android',
            '--json',
        ),
    )
    const { modules } = JSON.parse(
        expo('autolinking', 'resolve', '--platform', 'android', '--json'),
    )
    const folders = [
        ...Object.values(dependencies).flatMap(
            ({ platforms }) => platforms.android?.sourceDir ?? [],
        ),
        ...modules.flatMap(({ projects }) =>
            projects.map(({ sourceDir }) => sourceDir),
        ),
    ]
    return folders
        .map((folder) => join(folder, 'src/main/AndroidManifest.xml'))
        .filter(existsSync)
        .map((path) => readFileSync(path, 'utf8'))
}

describe('Android', () => {
    const manifest = () => read('android/app/src/main/AndroidManifest.xml')

    it('holds exactly these permissions, with those of the libraries', () => {
        const all = [manifest(), ...libraryManifests()].flatMap(permissionsIn)
        const removed = permissionsIn(manifest())
            .filter(({ removed }) => removed)
            .map(({ name }) => name)
        const held = new Set(
            all
                .map(({ name }) => name)
                .filter((name) => !removed.includes(name)),
        )
        expect([...held].sort()).toEqual([
            'ACCESS_COARSE_LOCATION',
            'ACCESS_FINE_LOCATION',
            'ACCESS_NETWORK_STATE',
            'ACCESS_WIFI_STATE',
            'CAMERA',
            'FOREGROUND_SERVICE',
            'FOREGROUND_SERVICE_LOCATION',
            'HIGH_SAMPLING_RATE_SENSORS',
            'INTERNET',
            'POST_NOTIFICATIONS',
            'RECEIVE_BOOT_COMPLETED',
            'VIBRATE',
            'WRITE_EXTERNAL_STORAGE',
        ])
    })

    it('allows no cloud backup and no cleartext traffic', () => {
        expect(manifest()).toContain('android:allowBackup="false"')
        expect([manifest(), ...libraryManifests()].join()).not.toContain(
            'usesCleartextTraffic="true"',
        )
    })

    it('raises the limit of the record store', () => {
        expect(read('android/gradle.properties')).toContain(
            'AsyncStorage_db_size_in_MB=512',
        )
    })
})

describe('iOS', () => {
    const info = () => plist.parse(read('ios/*/Info.plist'))
    const PROMPTS = [
        'NSCameraUsageDescription',
        'NSLocationWhenInUseUsageDescription',
        'NSMotionUsageDescription',
        'NSPhotoLibraryAddUsageDescription',
    ]

    it('can show exactly these prompts', () => {
        expect(
            Object.keys(info())
                .filter((key) => key.includes('Usage'))
                .sort(),
        ).toEqual(PROMPTS)
    })

    it.each(PROMPTS)('says why it shows %s, in both languages', (key) => {
        const [english, german] = ['en', 'de'].map(
            (language) =>
                new RegExp(`${key}"? = "(.{40,})";`).exec(
                    read(`ios/**/${language}.lproj/InfoPlist.strings`),
                )[1],
        )
        expect(info()[key]).toBe(english)
        expect(german).not.toBe(english)
    })

    it('allows no cleartext traffic, and only location in the background', () => {
        expect(info().NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false)
        expect(info().UIBackgroundModes).toEqual(['location'])
    })
})
