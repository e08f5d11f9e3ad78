export { LicencesScreen as default } from '../../../screens/more/about/LicencesScreen'
