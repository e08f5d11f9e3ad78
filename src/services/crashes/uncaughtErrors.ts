import { withDeadline } from '../../utils/deadline'
import { logError } from './crashLog'

const LONGEST_WAIT_FOR_LOG_MS = 1000

/** React Native's own handler ends the process, so it runs only once the error is on disk. */
export function logUncaughtErrors(): void {
    const systemHandler = ErrorUtils.getGlobalHandler()
    ErrorUtils.setGlobalHandler((error: unknown, isFatal?: boolean) => {
        const handOver = () => {
            systemHandler(error, isFatal)
        }
        withDeadline(logError(error), LONGEST_WAIT_FOR_LOG_MS).then(
            handOver,
            handOver,
        )
    })
}
