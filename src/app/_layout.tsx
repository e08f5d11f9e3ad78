import { CrashScreen } from '../screens/shell/CrashScreen'

export { AppShell as default } from '../screens/shell/AppShell'
export const unstable_settings = { screenErrorBoundary: CrashScreen }
