export { SavedPlacesScreen as default } from '../screens/map/SavedPlacesScreen'
