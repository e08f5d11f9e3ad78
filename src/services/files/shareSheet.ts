import { shareAsync } from 'expo-sharing'
import { files } from './files'

export async function openShareSheet(
    path: string,
    mimeType: string,
): Promise<void> {
    const { uri } = await files.openUri(path)
    await shareAsync(uri, { mimeType })
}
