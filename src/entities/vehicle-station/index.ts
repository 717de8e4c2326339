export { useCountText } from './model/useCountText';
export {
  useVehicleStations,
  type LiveStation,
  type StationQuery,
} from './model/useVehicleStations';
export { StationSheet } from './ui/StationSheet';
