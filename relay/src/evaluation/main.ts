import { parseConfiguration, visionConfigurationSchema } from '../configuration';
import { runCommand } from '../runCommand';
import { createVisionAdapter } from '../vision/visionAdapter';
import { evaluatePhoto } from './evaluatePhoto';
import { readLabels } from './labels';
import { formatPhotoResult, formatSummary, type PhotoResult } from './metrics';

runCommand(async () => {
  const directory = process.argv[2];
  if (!directory) {
    throw new Error('Usage: npm run eval:vision -- <directory with labels.jsonl>');
  }
  const configuration = parseConfiguration(visionConfigurationSchema, process.env);
  const labels = await readLabels(directory);
  const visionAdapter = await createVisionAdapter(configuration);

  const results: PhotoResult[] = [];
  for (const label of labels) {
    const result = await evaluatePhoto(visionAdapter, directory, label);
    console.log(formatPhotoResult(result));
    results.push(result);
  }
  console.log(`\n${formatSummary(results)}`);
});
