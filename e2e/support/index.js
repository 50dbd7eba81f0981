export { expect } from '@playwright/test';
export { expectAccessible } from './accessibility';
export { getPlayerStatus, openApp, setRecords, waitForScan } from './app';
export { createPlayableRecords } from './records';
export { test } from './test';
export {
  doubleTap,
  dragTouch,
  dragTouchBy,
  getPoint,
  startTouch,
} from './touch';
export * from './actions';
