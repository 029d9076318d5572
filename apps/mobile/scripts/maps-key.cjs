const { existsSync, readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

// Where prebuild writes the key, within the app's own folder of each native project.
const KEY_FILES = { android: 'src/main/AndroidManifest.xml', ios: 'AppDelegate.swift' };

/** Google's map crashes without its key, so one that was set after the native project was made does not count. */
function hasMapsKey(platform, key) {
  const project = join(__dirname, '..', platform);
  if (!key || !existsSync(project)) return Boolean(key);
  return readdirSync(project)
    .map((folder) => join(project, folder, KEY_FILES[platform]))
    .some((file) => existsSync(file) && readFileSync(file, 'utf8').includes(key));
}

module.exports = { hasMapsKey };
