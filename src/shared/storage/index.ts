export { createRecordStore } from './recordStore';
