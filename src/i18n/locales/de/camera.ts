export const camera = {}
