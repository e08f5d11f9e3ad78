import { openMeteoReply } from '../../test/openMeteoReply'
import {
    isRefreshDue,
    manualRefreshWaitS,
    usableSeaLevelHpa,
} from './freshness'
import { snapshotFromReply } from './openMeteo'

const FETCHED = Date.parse('2027-01-06T12:00:00Z')
const north = (km) => ({ lat: 47 + km / 111.195, lon: 8 })
const after = (minutes) => FETCHED + minutes * 60_000
const snapshot = snapshotFromReply(openMeteoReply(), north(0), FETCHED)

it.each([
    [10, 1.99, false],
    [10.01, 0, true],
    [0, 2.01, true],
    [-60, 0, true],
])('after %d min and %d km, a refresh is due: %s', (minutes, km, due) => {
    expect(isRefreshDue(snapshot, north(km), after(minutes))).toBe(due)
})

it('is due without a snapshot', () => {
    expect(isRefreshDue(null, north(0), FETCHED)).toBe(true)
})

it.each([
    [null, 0],
    [FETCHED, 30],
    [FETCHED - 29_999, 1],
    [FETCHED - 30_000, 0],
    [FETCHED + 3_600_000, 0],
])('after a manual refresh at %s, the wait is %d s', (lastMs, waitS) => {
    expect(manualRefreshWaitS(lastMs, FETCHED)).toBe(waitS)
})

it.each([
    [360, north(99), 1016.2],
    [361, north(0), null],
    [0, north(101), null],
    [0, null, 1016.2],
    [361, null, null],
])(
    'after %d min at %j, the sea-level pressure is %s',
    (minutes, position, hPa) => {
        expect(usableSeaLevelHpa(snapshot, position, after(minutes))).toBe(hPa)
    },
)
