/** Rejects if the promise has not settled in time, so that a native call that hangs cannot hold up what follows. */
export function withDeadline<T>(promise: Promise<T>, ms: number): Promise<T> {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(() => {
            reject(new Error(`No answer in ${ms} ms`))
        }, ms)
        void promise.then(resolve, reject).finally(() => {
            clearTimeout(timer)
        })
    })
}
