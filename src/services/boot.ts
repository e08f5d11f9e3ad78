// Runs at every start of the process, also when the system starts it with no screen.
import { startTranslations } from '../i18n/i18n'
import { logUncaughtErrors } from './crashes/uncaughtErrors'
import './tracking/locationTask'

startTranslations()
logUncaughtErrors()
