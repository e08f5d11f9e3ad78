import { test as base, expect } from '@playwright/test'
import { launchOptions, serveBuild } from './browser'
import { cameraPicture } from './camera'
import { attachPhone, PHONE_CONTEXT } from './phone'

export { expect }

/** Every test fails on a console error, an uncaught exception, or a request that it did not answer itself. */
export const test = base.extend({
    ...PHONE_CONTEXT,
    permissions: [PHONE_CONTEXT.permissions, { option: true }],
    /** { width, height } of what the camera shows; Chromium's small test pattern if null. */
    cameraSize: [null, { option: true, scope: 'worker' }],
    launchOptions: [
        async ({ cameraSize }, provide) =>
            provide(
                launchOptions(
                    cameraSize &&
                        (await cameraPicture(
                            cameraSize.width,
                            cameraSize.height,
                        )),
                ),
            ),
        { scope: 'worker' },
    ],
    site: [
        async ({ browserName }, provide) => {
            expect(browserName).toBe('chromium')
            const site = await serveBuild()
            await provide(site)
            site.close()
        },
        { scope: 'worker' },
    ],
    baseURL: ({ site }, provide) => provide(site.url),
    /** What went wrong. A test that provokes a fault takes it out of this list. */
    troubles: [
        async ({ page, context, site }, provide) => {
            const troubles = []
            page.on('pageerror', (error) => troubles.push(error.message))
            page.on('console', (message) => {
                if (message.type() === 'error') troubles.push(message.text())
            })
            await context.route(
                ({ protocol, origin }) =>
                    protocol.startsWith('http') && origin !== site.url,
                (route) => {
                    troubles.push(`Request to ${route.request().url()}`)
                    return route.abort()
                },
            )
            await provide(troubles)
            expect(troubles).toEqual([])
        },
        { auto: true },
    ],
    phone: async ({ page, site }, provide) =>
        provide(await attachPhone(page, site.url)),
})
