import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

interface PlatformExport {
  bundle: string;
  assets: { path: string }[];
}

const EXPORT_DIRECTORY = path.resolve('dist');
const MAX_BUNDLE_MEGABYTES = 10;
const MAX_ASSET_MEGABYTES = 3;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|bench)\/|\.test\.tsx?$/;

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, filePath), 'utf8'));
}

function measureMegabytes(filePaths: string[]): number {
  const byteCounts = [...new Set(filePaths)].map(
    (filePath) => statSync(path.join(EXPORT_DIRECTORY, filePath)).size,
  );
  return byteCounts.reduce((total, byteCount) => total + byteCount, 0) / 1e6;
}

function checkPlatformExport(platform: string, { bundle, assets }: PlatformExport): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  const bundleMegabytes = measureMegabytes([bundle]);
  const assetMegabytes = measureMegabytes(assets.map((asset) => asset.path));
  console.log(
    `${platform}: ${sources.length} modules, bundle ${bundleMegabytes.toFixed(2)} MB, assets ${assetMegabytes.toFixed(2)} MB`,
  );

  assert.ok(bundle.endsWith('.hbc'), `${platform} bundle "${bundle}" is not Hermes bytecode`);
  assert.ok(sources.includes('/index.ts'), `${platform} source map does not list "/index.ts"`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
  assert.ok(bundleMegabytes < MAX_BUNDLE_MEGABYTES, `${platform} bundle exceeds ${MAX_BUNDLE_MEGABYTES} MB`);
  assert.ok(assetMegabytes < MAX_ASSET_MEGABYTES, `${platform} assets exceed ${MAX_ASSET_MEGABYTES} MB`);
}

const { fileMetadata } = readJson<{ fileMetadata: Record<'android' | 'ios', PlatformExport> }>(
  'metadata.json',
);
checkPlatformExport('android', fileMetadata.android);
checkPlatformExport('ios', fileMetadata.ios);
