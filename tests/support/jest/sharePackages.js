/* global jest, requireInWorker */

// Jest loads each module again for every test file, and V8 then has to optimise it again.
// A worker loads these once, outside the sandbox. List no package that the app uses: TanStack Query
// and React Hook Form do not treat an object from outside the sandbox as a plain object.
const SHARED_PACKAGES = [
  'express',
  'firebase-admin/app',
  'firebase-admin/app-check',
  'firebase-admin/auth',
  'firebase-admin/firestore',
  'firebase-admin/messaging',
  'mailparser',
  'nodemailer',
  'sharp',
  'smtp-server',
  'stripe',
];

for (const name of SHARED_PACKAGES) jest.doMock(name, () => requireInWorker(name));
