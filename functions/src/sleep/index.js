export { analyzeSleepTraining } from './analyzeSleepTraining.js';
