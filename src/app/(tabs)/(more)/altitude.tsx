export { AltitudeScreen as default } from '../../../screens/altitude/AltitudeScreen'
