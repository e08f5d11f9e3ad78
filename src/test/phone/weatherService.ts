import { openMeteoReply } from '../openMeteoReply'
import { system } from './system'
import { never, phonePart } from './world'

/** The local stand-in for Open-Meteo. */
export const weatherService = phonePart('weatherService', () => ({
    status: 200,
    /** Null is a body that never arrives. */
    body: JSON.stringify(openMeteoReply()),
    delayMs: 200,
    requests: [],
}))

function fetch(url, { signal }) {
    return new Promise((resolve, reject) => {
        if (!system.online) throw new Error('fetch failed')
        weatherService.requests.push(url)
        const { status, body, delayMs } = weatherService
        const text = async () => body ?? never()
        setTimeout(() => resolve({ status, ok: status < 300, text }), delayMs)
        signal.addEventListener('abort', () => reject(new Error('Aborted')))
    })
}

/** Puts the stand-in in the place of the `fetch` that Expo installs in each new process. */
export function connectWeatherService() {
    jest.doMock(
        require.resolve('expo').replace(/Expo\.\w+$/, 'winter/fetch'),
        () => ({ fetch }),
    )
}
