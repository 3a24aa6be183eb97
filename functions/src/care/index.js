export { stopSleep } from './stopSleep.js';
