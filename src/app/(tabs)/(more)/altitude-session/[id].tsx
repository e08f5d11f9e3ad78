export { SessionScreen as default } from '../../../../screens/altitude/SessionScreen'
