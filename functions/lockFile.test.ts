import workspaceLockFile from '../package-lock.json';
import deployedLockFile from './package-lock.json';
import { dependencies, devDependencies } from './package.json';

function listVersions({ packages }) {
  return Object.entries(packages)
    .filter(([path]) => path.includes('node_modules/'))
    .map(([path, { version }]) => `${path.split('node_modules/').at(-1)}@${version}`);
}

describe('functions/package-lock.json (npm run lock:functions)', () => {
  test('matches functions/package.json', () => {
    expect(deployedLockFile.packages['']).toEqual(
      expect.objectContaining({ dependencies, devDependencies }),
    );
  });

  test('has only the versions that the workspace installs and tests', () => {
    const testedVersions = new Set(listVersions(workspaceLockFile));

    expect(listVersions(deployedLockFile).filter((id) => !testedVersions.has(id))).toEqual([]);
  });
});
