export { LocationMapPage } from './ui/LocationMapPage';
