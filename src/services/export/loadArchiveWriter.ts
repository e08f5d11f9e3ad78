/** The ZIP and CSV libraries, which only an export needs. */
export const loadArchiveWriter = () => import('../../utils/export/archive')
