export const address = {
    outside: '{{distance}} {{direction}} of {{place}}',
}
