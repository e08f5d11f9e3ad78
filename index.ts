import './src/services/boot'
import 'expo-router/entry'
