import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { DesignSource, OccasionSource } from '../kit/sources';
import { DESIGN_DIRECTORY, OCCASION_DIRECTORY } from './paths';

/** A module is <id>.ts or <id>/index.ts; a directory without index.ts holds parts that several designs share. */
function findModulePath(directory: string, id: string): string | undefined {
  return [join(directory, `${id}.ts`), join(directory, id, 'index.ts')].find((path) => existsSync(path));
}

function listModuleIds(directory: string): string[] {
  const names = readdirSync(directory).map((name) => name.replace(/\.ts$/, ''));
  return [...new Set(names)].filter((id) => findModulePath(directory, id)).sort();
}

function getModulePath(directory: string, id: string): string {
  const path = findModulePath(directory, id);
  if (!path) throw new Error(`id=${id} has no module in ${directory}`);
  return path;
}

async function importExport<Value>(path: string, exportName: string): Promise<Value> {
  const exports: Record<string, Value | undefined> = await import(pathToFileURL(path).href);
  const value = exports[exportName];
  if (!value) throw new Error(`${path} has no export named ${exportName}`);
  return value;
}

export const listDesignIds = (): string[] => listModuleIds(DESIGN_DIRECTORY);
export const listOccasionIds = (): string[] => listModuleIds(OCCASION_DIRECTORY);
export const getDesignPath = (designId: string): string => getModulePath(DESIGN_DIRECTORY, designId);
export const loadDesign = (designId: string): Promise<DesignSource> => importExport(getDesignPath(designId), 'design');
export const loadOccasion = (occasionId: string): Promise<OccasionSource> =>
  importExport(getModulePath(OCCASION_DIRECTORY, occasionId), 'occasion');
