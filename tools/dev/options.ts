import { InvalidArgumentError, program } from 'commander';

export interface DevOptions {
  drive?: string;
  realContext: boolean;
  host: string;
  apiPort: number;
  previewPort: number;
  metroPort: number;
}

export function readOptions(): DevOptions {
  return program
    .name('npm run dev --')
    .description('Runs the API, the worker, Metro and the preview, with a demo company.')
    .option('--drive <folder>', 'replay a recorded drive, or a GPX track, for the demo driver')
    .option('--real-context', 'score new trips with the imported roads and weather', false)
    .option('--host <address>', 'the address to listen on', '127.0.0.1')
    .option('--api-port <port>', 'the port of the Fleet API', toPort, 3000)
    .option('--preview-port <port>', 'the port of the preview', toPort, 5173)
    .option('--metro-port <port>', 'the port of Metro', toPort, 8081)
    .parse()
    .opts<DevOptions>();
}

function toPort(text: string): number {
  const port = Number(text);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new InvalidArgumentError('A port is a whole number from 1 to 65535.');
  }
  return port;
}
