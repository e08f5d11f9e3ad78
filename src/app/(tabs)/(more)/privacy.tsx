export { PrivacyScreen as default } from '../../../screens/more/about/PrivacyScreen'
