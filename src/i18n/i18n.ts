import { getLocales } from 'expo-localization'
import i18next from 'i18next'
import { initReactI18next } from 'react-i18next'
import { de } from './locales/de'
import { en } from './locales/en'

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof en }
    }
}

const resources = { en: { translation: en }, de: { translation: de } }

/** Speaks the first of the device's languages that the app knows. It is ready on return. */
export function startTranslations(): void {
    const known = getLocales().find(
        ({ languageCode }) =>
            languageCode !== null && languageCode in resources,
    )
    void i18next.use(initReactI18next).init({
        resources,
        lng: known?.languageCode ?? 'en',
        fallbackLng: 'en',
        initAsync: false,
        interpolation: { escapeValue: false },
    })
}
