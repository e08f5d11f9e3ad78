export function loadCanvas() {
    return import('./MapCanvas')
}
