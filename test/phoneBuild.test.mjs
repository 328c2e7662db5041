/** Checks what a phone would get. It runs under node:test, since it drives the Expo CLI. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { DEMO_LOGINS, DEMO_PASSWORD } from '../server/dev/seed/index.js';

const OUTPUT_DIRECTORY = 'dist';
// Hermes's compiler is not published for Linux on Arm.
const IS_BYTECODE_SUPPORTED = !(process.platform === 'linux' && process.arch === 'arm64');

function runExpo(commandLine) {
  return execFileSync('npx', ['expo', ...commandLine.split(' ')], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://fettle.example.org' },
  });
}

function readBundle(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapFile = path.join(
    directory,
    readdirSync(directory).find((name) => name.endsWith('.map')),
  );
  return {
    content: readFileSync(mapFile.slice(0, -'.map'.length)),
    sources: JSON.parse(readFileSync(mapFile, 'utf8')).sources,
  };
}

runExpo(
  `export --source-maps --output-dir ${OUTPUT_DIRECTORY}${IS_BYTECODE_SUPPORTED ? '' : ' --no-bytecode'}`,
);

for (const platform of ['android', 'ios']) {
  const { content, sources } = readBundle(platform);

  test(`the ${platform} bundle holds the app and no stand-in`, (context) => {
    const projectDirectories = sources
      .filter((source) => !source.includes('node_modules'))
      .map((source) => source.match(/^\/?(\w+)\//)?.[1])
      .filter(Boolean);

    context.diagnostic(`${platform} bundle: ${(content.length / 1e6).toFixed(2)} MB`);
    assert.deepEqual([...new Set(projectDirectories)], ['src']);
  });

  test(`the ${platform} bundle holds no test login`, () => {
    const secrets = [DEMO_PASSWORD, ...Object.values(DEMO_LOGINS)];

    assert.deepEqual(
      secrets.filter((secret) => content.includes(secret)),
      [],
    );
  });
}

const { manifest } = JSON.parse(runExpo('config --type introspect --json'))._internal.modResults
  .android.manifest;

test('Android asks for the network, vibration and five health read permissions', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  assert.deepEqual(permissions.sort(), [
    'INTERNET',
    'VIBRATE',
    'health.READ_ACTIVE_CALORIES_BURNED',
    'health.READ_HEART_RATE',
    'health.READ_RESTING_HEART_RATE',
    'health.READ_SLEEP',
    'health.READ_VO2_MAX',
  ]);
});

test('Android backups leave out the session token and the queue', () => {
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
});
