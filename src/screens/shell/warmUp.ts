/** A phone has the whole app installed, so there is nothing to fetch ahead. */
export const warmUp = (): void => undefined
