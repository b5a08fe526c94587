import { roadClassOf, roadFromTags } from '../limits/roadFromTags.ts';
import { lineFromTags } from '../lines/line.ts';
import { gridDistanceM, toPosition, type GridPoint } from '../roads/grid.ts';
import type { Piece } from '../roads/tileFormat.ts';
import { NodeIdList } from './NodeIdList.ts';
import { NodePositions } from './NodePositions.ts';
import type { BlockPlace } from './osmBlocks.ts';
import { OsmFile, type OsmWay } from './OsmFile.ts';

/** No road runs this far between two nodes, so one of them is misplaced. */
const MAX_NODE_GAP_M = 50_000;
/** A ferry route crosses open sea in a few straight lines. */
const MAX_FERRY_NODE_GAP_M = 500_000;

export type OnProgress = (stage: string, shareDone: number) => void;

/**
 * The roads and lines of an extract, a block of the file at a time. The file is gone through three
 * times, so that only their own nodes are ever held, and so that its order does not matter.
 */
export async function* readRoads(path: string, onProgress: OnProgress): AsyncGenerator<Piece[]> {
  await using file = await OsmFile.open(path);
  const { positions, nodeBlocks, roadBlocks } = await survey(file, onProgress);

  for (const [index, block] of nodeBlocks.entries()) {
    for (const node of (await file.read(block)).nodes) positions.note(node);
    onProgress('2/3 Reading positions', (index + 1) / nodeBlocks.length);
  }
  for (const [index, block] of roadBlocks.entries()) {
    const { ways } = await file.read(block);
    yield ways.filter(isRoadOrLine).flatMap((way) => piecesOf(way, positions));
    onProgress('3/3 Storing roads', (index + 1) / roadBlocks.length);
  }
}

async function survey(
  file: OsmFile,
  onProgress: OnProgress,
): Promise<{ positions: NodePositions; nodeBlocks: BlockPlace[]; roadBlocks: BlockPlace[] }> {
  const blocks = await file.blocks();
  const nodeBlocks: BlockPlace[] = [];
  const roadBlocks: BlockPlace[] = [];
  const nodeIds = new NodeIdList();
  for (const [index, block] of blocks.entries()) {
    const { nodes, ways } = await file.read(block);
    const roads = ways.filter(isRoadOrLine);
    if (nodes.length > 0) nodeBlocks.push(block);
    if (roads.length > 0) roadBlocks.push(block);
    nodeIds.add(roads.flatMap((way) => way.refs));
    onProgress('1/3 Finding roads', (index + 1) / blocks.length);
  }
  return { positions: new NodePositions(nodeIds.sortedDistinct()), nodeBlocks, roadBlocks };
}

function isRoadOrLine({ tags = {} }: OsmWay): boolean {
  return Boolean(roadClassOf(tags) ?? lineFromTags(tags));
}

/** A way that is tagged as both, such as a street with rails in it, is a road. */
function piecesOf({ refs, tags = {} }: OsmWay, positions: NodePositions): Piece[] {
  const line = lineFromTags(tags);
  const nodes = refs.map((id) => positions.get(id));
  const maxGapM = line === 'ferry' ? MAX_FERRY_NODE_GAP_M : MAX_NODE_GAP_M;
  return unbrokenRuns(nodes, maxGapM).flatMap((points): Piece[] => {
    const road = roadFromTags(tags, toPosition(points[0]));
    if (road) return [{ road, points }];
    return line ? [{ line, points }] : [];
  });
}

/** A way that leaves a clipped extract and comes back must not be joined across the missing part. */
function unbrokenRuns(points: (GridPoint | null)[], maxGapM: number): GridPoint[][] {
  const runs: GridPoint[][] = [];
  let previous: GridPoint | null = null;
  for (const point of points) {
    if (point) {
      const gapM = previous ? gridDistanceM(previous, point) : Infinity;
      if (gapM > maxGapM) runs.push([point]);
      else if (gapM > 0) runs[runs.length - 1].push(point);
    }
    previous = point;
  }
  return runs.filter((run) => run.length > 1);
}
