import appManifest from '../../../../package.json';
import licenses from './licenses.json';

it('has a notice for each third-party dependency of the app', () => {
  const dependencyNames = Object.keys(appManifest.dependencies).filter(name => !name.startsWith('@scribloop/'));

  expect(licenses.map(({ name }) => name)).toEqual(expect.arrayContaining(dependencyNames));
});
