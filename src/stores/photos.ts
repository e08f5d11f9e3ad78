import { photoSchema } from '../utils/stamp/photo'
import { createCollection } from './storage/collection'

export const photos = createCollection(
    'photos',
    photoSchema,
    ({ createdAt }) => createdAt,
)
