import { killProcess, resetPhone } from './phone/world'
import './seedProperties'

// The app is loaded inside tests, where the library could not register its hooks.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true'
Error.stackTraceLimit = 12

jest.mock('react-native/Libraries/AppState/AppState', () => {
    const { listen, system } = require('./phone/system')
    const alive = require('./phone/world').processGuard()
    return {
        __esModule: true,
        default: {
            get currentState() {
                return system.appState
            },
            addEventListener: (event, callback) =>
                listen(
                    event === 'change' ? 'appState' : event,
                    alive,
                    callback,
                ),
        },
    }
})

beforeEach(() => {
    jest.useFakeTimers({ now: new Date('2027-01-06T14:00:00Z') })
    resetPhone()
})

afterEach(() => {
    jest.clearAllTimers()
    if (globalThis.appWasStarted) killProcess()
})
