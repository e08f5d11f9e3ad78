import { defineConfig } from '@playwright/test'

export default defineConfig({
    testDir: 'e2e',
    timeout: 120_000,
    use: { actionTimeout: 20_000 },
    expect: { timeout: 20_000 },
    workers: 2,
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
})
