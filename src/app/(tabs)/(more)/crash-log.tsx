export { CrashLogScreen as default } from '../../../screens/more/about/CrashLogScreen'
