import AsyncStorage from '@react-native-async-storage/async-storage'

export const readRow = (key: string) => AsyncStorage.getItem(key)
export const writeRow = (key: string, text: string) =>
    AsyncStorage.setItem(key, text)
export const listRows = () => AsyncStorage.getAllKeys()
