export const altitude = {}
