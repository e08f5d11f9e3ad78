export const address = {
    outside: '{{distance}} {{direction}} von {{place}}',
}
