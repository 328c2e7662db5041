import { accountCases } from './accounts.js';
import { clubCases } from './clubs.js';
import { taskCases } from './tasks.js';
import { wellnessCases } from './wellness.js';

export const ACCESS_CASES = [...accountCases, ...clubCases, ...taskCases, ...wellnessCases];
