export { useLastUpdatedText } from './model/useLastUpdatedText';
export { LiveStatus } from './ui/LiveStatus';
export { RefreshErrorNotice } from './ui/RefreshErrorNotice';
