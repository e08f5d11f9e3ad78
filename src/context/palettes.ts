import type { ThemeName } from '../stores/settings'

/** The few colours from which a whole Material theme is made. */
export interface Palette {
    readonly dark: boolean
    readonly ground: string
    /** Cards, dialogs and the tab bar. */
    readonly raised: string
    readonly ink: string
    readonly mutedInk: string
    readonly outline: string
    readonly hairline: string
    readonly primary: string
    readonly onPrimary: string
    /** Whatever is selected. */
    readonly tint: string
    readonly onTint: string
    /** North, pins and a running recording. */
    readonly signal: string
    readonly error: string
    readonly warning: string
    readonly warningGround: string
    readonly water: string
    readonly land: string
}

export const PALETTES: Record<ThemeName, Palette> = {
    LIGHT: {
        dark: false,
        ground: '#FBFCFD',
        raised: '#ECF1F5',
        ink: '#101C26',
        mutedInk: '#465562',
        outline: '#6B7A87',
        hairline: '#CBD5DD',
        primary: '#0A5687',
        onPrimary: '#FFFFFF',
        tint: '#CBE3F5',
        onTint: '#06304C',
        signal: '#B93A0A',
        error: '#B3261E',
        warning: '#734600',
        warningGround: '#FFDF9E',
        water: '#C5DFF0',
        land: '#F6F4EC',
    },
    DARK: {
        dark: true,
        ground: '#0E1419',
        raised: '#1B242C',
        ink: '#E8EEF3',
        mutedInk: '#AAB8C4',
        outline: '#7F8E9B',
        hairline: '#34414C',
        primary: '#8ACBF7',
        onPrimary: '#04283F',
        tint: '#1E4460',
        onTint: '#D6ECFC',
        signal: '#FF9466',
        error: '#FFB4AB',
        warning: '#FFCB66',
        warningGround: '#473100',
        water: '#0C2233',
        land: '#262F36',
    },
    FOREST: {
        dark: true,
        ground: '#10211A',
        raised: '#1B3228',
        ink: '#EAF3E6',
        mutedInk: '#B2C7B5',
        outline: '#819B88',
        hairline: '#365243',
        primary: '#B4DE7C',
        onPrimary: '#172B06',
        tint: '#33552E',
        onTint: '#E1F5C8',
        signal: '#FFA770',
        error: '#FFB4AB',
        warning: '#FFCF70',
        warningGround: '#493500',
        water: '#0E2A33',
        land: '#274233',
    },
    DESERT: {
        dark: false,
        ground: '#FBF1DF',
        raised: '#F2E1C4',
        ink: '#2E1D0E',
        mutedInk: '#5E4830',
        outline: '#866C4E',
        hairline: '#D9C19B',
        primary: '#8C3D12',
        onPrimary: '#FFFFFF',
        tint: '#E9C293',
        onTint: '#431B04',
        signal: '#0B626B',
        error: '#A31D17',
        warning: '#664000',
        warningGround: '#FFD27A',
        water: '#B9D8D4',
        land: '#F7E9CE',
    },
    HIGH_CONTRAST: {
        dark: false,
        ground: '#FFFFFF',
        raised: '#EDEDED',
        ink: '#000000',
        mutedInk: '#1A1A1A',
        outline: '#000000',
        hairline: '#595959',
        primary: '#00208F',
        onPrimary: '#FFFFFF',
        tint: '#FFE600',
        onTint: '#000000',
        signal: '#960000',
        error: '#8F0000',
        warning: '#3D2500',
        warningGround: '#FFC233',
        water: '#A8D4FF',
        land: '#FFFFFF',
    },
}

/** Whatever lies on or around a photo looks the same in every theme. */
export const PHOTO_COLORS = {
    ground: '#000000',
    ink: '#FFFFFF',
    control: '#2A3036',
    /** Dense enough that white text on it keeps 7:1 over snow. */
    plate: 'rgba(0, 0, 0, 0.68)',
    good: '#7FE0A3',
    warning: '#FFC233',
}
