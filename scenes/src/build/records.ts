/** A record states which source hash a design's outputs were built from, and holds its catalog entry. */
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { build } from 'esbuild';
import type { Design } from '../catalogTypes';
import { getDesignPath } from './discovery';
import { writeFileAtomically } from './files';
import { getOutputPaths, PACKAGE_DIRECTORY, RECORD_DIRECTORY } from './paths';

export interface BuildRecord {
  sourceHash: string;
  isCover: boolean;
  design: Design;
}

const getRecordPath = (designId: string): string => join(RECORD_DIRECTORY, `${designId}.json`);

export function readRecord(designId: string): BuildRecord | undefined {
  const path = getRecordPath(designId);
  const isComplete = [path, ...getOutputPaths(designId)].every((file) => existsSync(file));
  return isComplete ? JSON.parse(readFileSync(path, 'utf8')) : undefined;
}

export const writeRecord = (record: BuildRecord): void =>
  writeFileAtomically(getRecordPath(record.design.id), JSON.stringify(record));

export const listRecordedDesignIds = (): string[] =>
  existsSync(RECORD_DIRECTORY)
    ? readdirSync(RECORD_DIRECTORY)
        .filter((name) => name.endsWith('.json'))
        .map((name) => basename(name, '.json'))
    : [];

export function deleteOutputs(designId: string): void {
  for (const path of [getRecordPath(designId), ...getOutputPaths(designId)]) rmSync(path, { force: true });
}

/** Hashes the tree-shaken bundle of the design and the renderer, so that a kit change rebuilds only the designs that use it. */
export async function computeSourceHash(designId: string): Promise<string> {
  const { outputFiles } = await build({
    stdin: {
      contents: `export * from ${JSON.stringify(getDesignPath(designId))}; export * from './renderOutputs';`,
      resolveDir: import.meta.dirname,
    },
    bundle: true,
    format: 'esm',
    platform: 'node',
    packages: 'external',
    minifyWhitespace: true,
    write: false,
    logLevel: 'silent',
  });
  return createHash('sha256')
    .update(outputFiles[0].contents)
    .update(readFileSync(join(PACKAGE_DIRECTORY, 'package.json')))
    .digest('hex');
}
