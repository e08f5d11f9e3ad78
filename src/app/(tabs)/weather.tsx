export { WeatherScreen as default } from '../../screens/weather/WeatherScreen'
