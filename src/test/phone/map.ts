import { phonePart } from './world'

/** MapLibre's native side. */
export const mapLibre = phonePart('mapLibre', () => ({
    /** False is Expo Go. */
    installed: true,
    /** The style URLs that can be loaded, and those that were asked for. */
    servedStyles: [],
    requestedStyles: [],
    /** Characters of GeoJSON that were sent to it. */
    sentLength: 0,
    /** The map that was mounted last: { camera, style, props, drag, longPress }. */
    map: null,
    /** The GeoJSON of the mounted sources, by id. */
    sources: new Map(),
}))
