import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from './createFunctions';
import { createProductionServices } from './productionServices';

// Firebase deploys each key of the CommonJS exports object as one function.
module.exports = createFunctions(createProductionServices(initializeApp()));
