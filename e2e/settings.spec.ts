import { expect, test } from './support/test'

test('check 11: Theme', async ({ page, phone }) => {
    await phone.open('/settings')
    await page.getByRole('button', { name: 'Theme' }).click()
    await page.getByRole('radio', { name: 'Dark' }).click()
    const title = page.getByRole('heading', { name: 'Settings' })
    await expect(title).toHaveCSS('color', 'rgb(232, 238, 243)')

    await page.reload()
    await expect(page.getByRole('button', { name: 'Theme' })).toContainText(
        'Dark',
    )
    await expect(title).toHaveCSS('color', 'rgb(232, 238, 243)')
})
