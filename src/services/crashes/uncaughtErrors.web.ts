import { logError } from './crashLog'

export function logUncaughtErrors(): void {
    window.addEventListener(
        'error',
        (event) => void logError(event.error ?? event.message),
    )
    window.addEventListener(
        'unhandledrejection',
        (event) => void logError(event.reason),
    )
}
