export { LineAlertButton } from './ui/LineAlertButton';
export { LineAlertRow } from './ui/LineAlertRow';
