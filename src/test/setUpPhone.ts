import './seedProperties'
