export { createRecordStore } from './recordStore';
export { createStorageOptions } from './storageOptions';
