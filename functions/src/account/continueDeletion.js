import { defineCallable } from '../common/callable.js';
import { runDeletionStep } from './deletionSteps.js';

/** Runs the next step of the caller's account or family deletion. It never starts one. */
export const continueDeletion = defineCallable((uid) => runDeletionStep(uid));
