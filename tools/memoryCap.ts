export const MEMORY_CAP_MB = 512;

const REPORT_PEAK = `process.on('exit', () =>
  console.error('Peak memory:', process.resourceUsage().maxRSS, 'KB'))`;

/** Settings for a process under test. Node caps only its heap, so it also reports its whole peak. */
export const CAPPED_MEMORY = {
  NODE_OPTIONS: [
    `--max-old-space-size=${MEMORY_CAP_MB}`,
    `--import=data:text/javascript,${encodeURIComponent(REPORT_PEAK)}`,
  ].join(' '),
};

/** NaN if the process crashed. */
export function peakMemoryMb(output: string): number {
  return Number(/Peak memory: (\d+) KB/.exec(output)?.[1]) / 1024;
}
