// Fails if an exported production bundle contains a module from dev/ or a test login.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";

function readExportedFile(path) {
  return readFileSync(new URL(`../dist/${path}`, import.meta.url), "utf8");
}

const { fileMetadata } = JSON.parse(readExportedFile("metadata.json"));

for (const platform of ["ios", "android"]) {
  const bundlePath = fileMetadata[platform].bundle;
  const { sources } = JSON.parse(readExportedFile(`${bundlePath}.map`));
  const ownSources = sources.filter(source => !source.includes("node_modules"));

  assert.ok(
    ownSources.some(source => source.endsWith("app/root.tsx")),
    `The ${platform} source map lacks app/root.tsx.`,
  );
  assert.deepEqual(
    ownSources.filter(source => source.includes("/dev/")),
    [],
  );
  assert.ok(
    !readExportedFile(bundlePath).includes("tarifaro.test"),
    `The ${platform} bundle contains a test login.`,
  );
  console.log(`${platform}: ${ownSources.length} app modules, none from dev/.`);
}
