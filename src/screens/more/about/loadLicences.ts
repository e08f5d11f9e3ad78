/** What `npm run licences` wrote. At 200 kB it waits until it is needed. */
export const loadLicences = async () =>
    (await import('./licences.json')).default

export type Licences = Awaited<ReturnType<typeof loadLicences>>
