import { mkdir } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';

import { getLaunchOptions } from '../test/e2e/support/chromium';
import { startPreviewServer } from '../test/e2e/support/previewServer';
import { captureScenario } from './screenshots/captureScenario';
import { writeDocumentationImages } from './screenshots/documentationImages';
import type { Scenario } from './screenshots/scenario';
import { SCENARIOS } from './screenshots/scenarios';

const USAGE = 'npm run screenshots -- [OUTPUT_DIRECTORY] [--filter REGEXP] [--url PREVIEW_URL] [--docs]';
const PAGE_COUNT = 2;

/** Captures `scenarios` in `PAGE_COUNT` concurrent pages, and returns every problem found. */
async function captureScenarios(scenarios: Scenario[], url: string, outputDirectory: string) {
  const browser = await chromium.launch(getLaunchOptions());
  const queue = [...scenarios];
  const problems: string[] = [];

  async function drainQueue(): Promise<void> {
    for (let scenario = queue.shift(); scenario !== undefined; scenario = queue.shift()) {
      const scenarioProblems = await captureScenario(browser, url, scenario, outputDirectory);
      console.log(`${scenario.name}: ${scenario.states.length} states, ${scenarioProblems.length} problems`);
      for (const problem of scenarioProblems) console.error(`  ${problem}`);
      problems.push(...scenarioProblems);
    }
  }

  try {
    await Promise.all(Array.from({ length: PAGE_COUNT }, drainQueue));
  } finally {
    await browser.close();
  }
  return problems;
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { filter: { type: 'string', default: '' }, url: { type: 'string' }, docs: { type: 'boolean' } },
  });
  if (positionals.length > 1) throw new Error(`expected at most one OUTPUT_DIRECTORY. Usage: ${USAGE}`);
  const [outputDirectory = 'screenshots'] = positionals;
  const scenarios = SCENARIOS.filter(({ name }) => new RegExp(values.filter).test(name));
  if (scenarios.length === 0) {
    const names = SCENARIOS.map(({ name }) => name).join(', ');
    throw new Error(`--filter ${values.filter} matches none of: ${names}`);
  }

  await mkdir(outputDirectory, { recursive: true });
  const server = values.url === undefined ? await startPreviewServer() : { url: values.url, stop: null };
  const problems = await captureScenarios(scenarios, server.url, outputDirectory).finally(server.stop);
  if (problems.length > 0) throw new Error(`the screenshot run found ${problems.length} problems`);
  if (values.docs) await writeDocumentationImages(outputDirectory);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
