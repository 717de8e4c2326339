export { RefreshErrorNotice } from '../ui/RefreshErrorNotice';
