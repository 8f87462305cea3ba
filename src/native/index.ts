export { defineBackgroundTask } from './backgroundTask';
export { createNativeServices } from './nativeServices';
