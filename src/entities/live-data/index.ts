export { isLiveAt } from './model/isLiveAt';
export { useLastUpdatedText } from './model/useLastUpdatedText';
export { LiveStatus, ResponseStatus } from './ui/LiveStatus';
export { RefreshErrorNotice } from './ui/RefreshErrorNotice';
