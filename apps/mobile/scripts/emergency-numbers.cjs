// Bundles a city's emergency numbers and texts into the phone app. Run as a command, it takes them from the server at
// EXPO_PUBLIC_API_URL. Metro then uses `resolveEmergencyNumbers` to put them in place of the sample's.
const { existsSync, mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

const FILE = join(__dirname, '..', 'generated', 'emergency-numbers.json');

async function fetchJson(url) {
  const response = await fetch(url, { signal: AbortSignal.timeout(30_000) });
  if (!response.ok) throw new Error(`${url} answered ${response.status}`);
  return response.json();
}

async function takeNumbers(server, file = FILE) {
  if (!server) throw new Error("Set EXPO_PUBLIC_API_URL to the address of the city's server.");
  const [city, { items }, wording] = await Promise.all(
    ['city', 'emergency-numbers', 'texts'].map((path) => fetchJson(new URL(`/api/v1/${path}`, server))),
  );
  if (items.length === 0)
    throw new Error(`${city.name} has no emergency numbers. Import a feed that has them.`);
  const bundledNumbers = { numbers: items, takenAt: Date.now(), isSample: city.isSample };
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, JSON.stringify({ server, bundledNumbers, wording }));
  return `Bundled ${items.length} emergency numbers and the texts of ${city.name}.`;
}

/** What was taken from this very server, if anything. */
function takenFrom(server, file = FILE) {
  const taken = existsSync(file) && JSON.parse(readFileSync(file, 'utf8'));
  return taken && taken.server === server ? taken : undefined;
}

/** The file with this build's own numbers, or undefined where the sample's will do: in development alone. */
function ownNumbersFile({ EXPO_PUBLIC_API_URL: server, CITY_NAME }, file = FILE) {
  const taken = takenFrom(server, file);
  if (taken && !(CITY_NAME && taken.bundledNumbers.isSample)) return file;
  if (!CITY_NAME && !server?.startsWith('https:')) return undefined;
  throw new Error(
    "A real city's app must bundle its own emergency numbers. With EXPO_PUBLIC_API_URL set to its server, " +
      'run: npm run emergency-numbers -w apps/mobile',
  );
}

function resolveEmergencyNumbers(context, name, platform) {
  const filePath = platform !== 'web' && name.endsWith('/bundled-numbers') && ownNumbersFile(process.env);
  return filePath ? { type: 'sourceFile', filePath } : context.resolveRequest(context, name, platform);
}

module.exports = { takeNumbers, takenFrom, ownNumbersFile, resolveEmergencyNumbers };

if (require.main === module) {
  takeNumbers(process.env.EXPO_PUBLIC_API_URL).then(console.log, (error) => {
    console.error(`No emergency numbers were bundled: ${error.message}`);
    process.exitCode = 1;
  });
}
