import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { requireHttps, settings } from './settings';

jest.mock('react-native-config', () => ({ API_URL: 'https://api.example.com/ ' }));

it('takes an https address as it was pasted', () => {
  expect(requireHttps(settings.apiUrl)).toBe('https://api.example.com');
});

it.each(['', 'http://api.example.com', 'api.example.com'])('refuses to release with %p', url => {
  expect(() => requireHttps(url)).toThrow('https');
});

const example = readFileSync('.env.phone.example', 'utf8');
const withUrl = url => example.replace('API_URL=', `API_URL=${url}`);

it.each([
  ['Release', 'an https address', 0, withUrl('https://api.example.com')],
  ['Release', 'an http address', 1, withUrl('http://api.example.com')],
  ['Debug', 'the example as it is', 0, example],
  ['Debug', "a server's setting", 1, `${example}DATABASE_URL=postgres://db.example.com\n`],
  ['Debug', 'no file', 1, null],
])("Xcode's check of a %s build with %s exits %i", (CONFIGURATION, _, status, file) => {
  const root = mkdtempSync(`${tmpdir()}/trundle-`);
  mkdirSync(`${root}/ios`);
  if (file) writeFileSync(`${root}/.env.phone`, file);
  const check = spawnSync('ios/check-settings.sh', {
    env: { ...process.env, CONFIGURATION, SRCROOT: `${root}/ios` },
  });
  rmSync(root, { recursive: true });
  expect(check.status).toBe(status);
});
