export { PhotoScreen as default } from '../../screens/gallery/PhotoScreen'
