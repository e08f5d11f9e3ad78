/** Runs a job at the first call. Every call gets the promise of that one run. */
export function once<T>(job: () => Promise<T>): () => Promise<T> {
    let run: Promise<T> | undefined
    return () => (run ??= job())
}
