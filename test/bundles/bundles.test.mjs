import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';
import { describe, it } from 'node:test';

for (const platform of ['ios', 'android']) {
  describe(`the ${platform} release bundle`, () => {
    const out = `dist/bundles/${platform}`;
    const code = readFileSync(`${out}.js`, 'utf8');
    const { sources } = JSON.parse(readFileSync(`${out}.js.map`, 'utf8'));
    const files = sources.map(source => relative('.', source));

    it('holds the app, its native services and its styles', () => {
      assert.ok(files.includes('App.tsx'));
      assert.ok(files.includes('services/native/createNativeServices.ts'));
      assert.ok(/["']bg-paper["']:/.test(code), 'NativeWind compiled no styles');
    });

    it('holds no stand-in, test, server file or test card', () => {
      const stray = /^(dev|test|server)\/|\.(test|spec)\.|react-native-web\//;
      assert.deepEqual(
        files.filter(file => stray.test(file)),
        [],
      );
      assert.ok(!/4242 ?4242 ?4242 ?4242/.test(code), 'A test card is in the bundle');
    });

    it('is under 5.5 MB once Hermes has compiled it', () => {
      const { size } = statSync(`${out}.hbc`);
      assert.ok(size < 5.5e6, `${size} bytes`);
    });
  });
}
