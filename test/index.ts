export { openNotification } from '../dev/fakePush';
export { mockApi, mockApiNetworkError, mockApiPending, mockApiProblem } from './mockApi';
export {
  advanceTime,
  renderApp,
  restartApp,
  setDeviceState,
  setNetworkConnected,
} from './renderApp';
export { TEST_NOW, testRegion } from './testRegion';
export { testUser } from './testUser';
