/** Usage: npm run build:scenes [-- <designId>...] */
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { mapRange } from '../kit/range';
import { listDesignIds } from './discovery';
import { computeSourceHash, deleteOutputs, listRecordedDesignIds, readRecord } from './records';
import { runStep } from './runStep';
import { writeCatalog } from './writeCatalog';

async function findStaleDesignIds(designIds: string[]): Promise<string[]> {
  const hashes = await Promise.all(designIds.map((designId) => runStep(designId, () => computeSourceHash(designId))));
  return designIds.filter(
    (designId, index) => hashes[index] !== undefined && hashes[index] !== readRecord(designId)?.sourceHash,
  );
}

async function runWorker(designIds: string[]): Promise<void> {
  const [exitCode] = await once(fork(join(import.meta.dirname, 'worker.ts'), designIds), 'exit');
  if (exitCode !== 0) process.exitCode = 1;
}

async function buildInParallel(designIds: string[]): Promise<void> {
  const workerCount = Math.min(availableParallelism(), designIds.length);
  await Promise.all(
    mapRange(workerCount, (workerIndex) =>
      runWorker(designIds.filter((_, index) => index % workerCount === workerIndex)),
    ),
  );
}

const requestedIds = process.argv.slice(2);
const staleIds = await findStaleDesignIds(requestedIds.length > 0 ? requestedIds : listDesignIds());
await buildInParallel(staleIds);
const occasions = await writeCatalog();

const sourceIds = listDesignIds();
listRecordedDesignIds()
  .filter((designId) => !sourceIds.includes(designId))
  .forEach(deleteOutputs);

const designCount = occasions.flatMap((occasion) => occasion.designs).length;
console.log(
  `Scenes: ${staleIds.length} out of date; the catalog has ${designCount} designs in ${occasions.length} occasions.`,
);
