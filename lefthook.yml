pre-commit:
  commands:
    biome:
      glob: "*.{ts,tsx,js,mjs,json,css}"
      run: npx biome check --write --no-errors-on-unmatched {staged_files}
      stage_fixed: true
    ruff:
      root: apps/api/
      glob: "*.py"
      run: poetry run ruff format --force-exclude {staged_files}
      stage_fixed: true
