import { execFileSync } from 'node:child_process';
import path from 'node:path';

function listLinkedModules(project: string) {
  const script = require.resolve('expo/bin/autolinking');
  const output = execFileSync(process.execPath, [script, 'search', '--json'], {
    cwd: path.join(__dirname, '../../..', project),
    encoding: 'utf8',
  });
  return Object.keys(JSON.parse(output)).sort();
}

test('a development build links the same native modules as a release build', () => {
  const releaseModules = listLinkedModules('frontend');

  expect(releaseModules).toContain('expo-location');
  expect(listLinkedModules('dev')).toEqual(releaseModules);
});
