import { system } from '../phone/system'

export const getLocales = () =>
    system.languages.map((languageCode) => ({ languageCode }))
