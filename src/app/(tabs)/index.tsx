export { CompassScreen as default } from '../../screens/compass/CompassScreen'
