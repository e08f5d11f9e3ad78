import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

const folder = mkdtempSync(join(tmpdir(), 'replay-'))
afterAll(() => rmSync(folder, { recursive: true }))

function replay(...texts) {
    const files = texts.map((text, i) => {
        writeFileSync(join(folder, `${i}.csv`), text)
        return join(folder, `${i}.csv`)
    })
    const script = join(__dirname, 'replay.ts')
    return spawnSync(process.execPath, ['--import', 'tsx', script, ...files], {
        encoding: 'utf8',
    })
}

const STAIRS = 't_s,pressure_hpa\n0,1013.25\n5,1013.01\n10,1012.77\n'

it('prints one line of totals a file', () => {
    const { status, stdout } = replay(STAIRS, 't_s,gps_alt_m\n0,1000\n')
    expect(status).toBe(0)
    expect(
        stdout
            .trim()
            .split('\n')
            .map((line) => JSON.parse(line)),
    ).toEqual([
        { ascentM: 4, descentM: 0, minM: 0, maxM: 4 },
        { ascentM: 0, descentM: 0, minM: 1000, maxM: 1000 },
    ])
})

it('stops at a bad file, naming it and the line', () => {
    const { status, stdout, stderr } = replay(`${STAIRS}15,low\n`, STAIRS)
    expect([status, stdout]).toEqual([1, ''])
    expect(stderr).toContain('0.csv: line 5: pressure_hpa is "low"')
})
