// Seeds the running emulators and serves the dev entry. Usage: serveDev.js <lan|localhost>
import { getPorts } from '../ports';
import { generateFamily } from '../seed/generateFamily';
import { writeFamilyWithoutTriggers } from '../seed/writeFamily';
import { runExpo } from './processes';

async function serveDevEntry(hostType) {
  const family = generateFamily({
    familyId: 'seeded-family',
    code: 'FUTABA',
    parentIds: ['mio', 'ken'],
  });
  // A phone keeps its cache from the previous run, whose data the emulators have forgotten.
  family.documents.families[0].cacheVersion = Date.now();
  await writeFamilyWithoutTriggers(family);

  const port = String(getPorts().app);
  console.log(`Browser preview: http://localhost:${port} (each window is a separate phone)`);
  runExpo(['start', 'dev', '--go', '--port', port, '--host', hostType]);
  process.exit(0);
}

serveDevEntry(process.argv[2]);
