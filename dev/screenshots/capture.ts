import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import express, { static as serveStatic } from 'express';
import { inMemoryPersistence } from 'firebase/auth';
import { connectEmulators } from '../client/connectEmulators';
import { createDevServerServices } from '../server/createDevServerServices';
import { getStackEndpoints } from '../stacks';
import { launchChromium } from './launchChromium';
import { runScenario, type Preview } from './runScenario';
import type { Scenario } from './scenario';
import { VARIANTS } from './variants';

// Usage: capture.ts [--variant <name>] [--serve <exported preview>] [<scenario or file name>...]
// Without --serve, it drives the preview of a running `npm run dev`.

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
const CONCURRENT_PAGE_COUNT = 4;

const { values: options, positionals: nameFilters } = parseArgs({
  allowPositionals: true,
  options: { serve: { type: 'string' }, variant: { type: 'string', default: '' } },
});

async function loadScenarios(): Promise<Scenario[]> {
  const scenarios: Scenario[] = [];
  for (const fileName of readdirSync(SCENARIO_DIRECTORY)) {
    const scenarioModule = (await import(path.join(SCENARIO_DIRECTORY, fileName))) as Record<
      string,
      Scenario
    >;
    for (const [name, scenario] of Object.entries(scenarioModule)) {
      const isSelected =
        nameFilters.length === 0 ||
        nameFilters.some((filter) => [name, path.parse(fileName).name].includes(filter));
      if (name.startsWith('capture') && isSelected) scenarios.push(scenario);
    }
  }
  return scenarios;
}

function servePreview(directory: string, port: number): void {
  express()
    .use(serveStatic(directory))
    .use((_request, response) => response.sendFile('index.html', { root: directory }))
    .listen(port, '127.0.0.1');
}

/** Runs each scenario in each selected variant, `pageCount` at a time. Resolves to the failure count. */
async function runScenarios(
  preview: Preview,
  scenarios: Scenario[],
  pageCount: number,
): Promise<number> {
  const variants = VARIANTS.filter(({ name }) => name.includes(options.variant));
  const queue = variants.flatMap((variant) => scenarios.map((scenario) => ({ scenario, variant })));
  let failureCount = 0;

  async function drainQueue(): Promise<void> {
    for (let job = queue.shift(); job; job = queue.shift()) {
      const { scenario, variant } = job;
      const errors = await runScenario(preview, scenario, variant);
      console.log(errors.length === 0 ? 'ok' : 'FAILED', scenario.name, variant.name, ...errors);
      if (errors.length > 0) failureCount += 1;
    }
  }

  await Promise.all(Array.from({ length: pageCount }, drainQueue));
  return failureCount;
}

async function captureScenarios(): Promise<void> {
  const endpoints = getStackEndpoints(options.serve ? 'screenshots' : 'dev');
  const appUrl = new URL(`http://127.0.0.1:${endpoints.ports.app}`);
  if (options.serve) servePreview(options.serve, endpoints.ports.app);
  const preview = {
    appUrl,
    browser: await launchChromium(),
    firebase: connectEmulators(appUrl, inMemoryPersistence),
    server: createDevServerServices(endpoints),
  };

  const scenarios = await loadScenarios();
  const concurrentScenarios = scenarios.filter((scenario) => !scenario.changesSharedData);
  const serialScenarios = scenarios.filter((scenario) => scenario.changesSharedData);
  const failureCount =
    (await runScenarios(preview, concurrentScenarios, CONCURRENT_PAGE_COUNT)) +
    (await runScenarios(preview, serialScenarios, 1));
  await preview.browser.close();
  process.exit(failureCount === 0 ? 0 : 1);
}

void captureScenarios();
