export { ApiError, getErrorMessage, hasErrorCode } from './apiError';
export { useConnectivityStore, useIsOffline } from './connectivityStore';
export * from './generated/endpoints';
export * from './generated/endpoints.schemas';
export { getPersistOptions, usePollingOptions } from './queryOptions';
export { RegionContext, useRegion } from './region';
export { configureApi, httpClient } from './sendRequest';
export { useIsLiveDataExpired } from './useIsLiveDataExpired';
