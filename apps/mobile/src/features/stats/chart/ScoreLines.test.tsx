import { fireEvent, render, screen } from '@testing-library/react-native';
import { TICK_HEIGHT } from './chartStyle';
import { ScoreLines } from './ScoreLines';

/** Gives the safety line as an SVG path. A week is 100 wide, 10 points are at y = 14 and 0 at y = 114. */
async function drawSafety(scores) {
  await render(
    <ScoreLines weeks={scores.map((safetyScore) => ({ safetyScore, distractionScore: null }))} />,
  );
  const [chart] = screen.container.queryAll(({ props }) => 'onLayout' in props);
  await fireEvent.layout(chart, { width: 100 * scores.length, height: 100 + TICK_HEIGHT });
  const [line] = screen.container.queryAll(({ props }) => props.path && props.style === 'stroke');
  return line.props.path.toSVGString();
}

test('the axis runs from 0 to 10 however close the scores are', async () => {
  expect(await drawSafety([8, 9])).toBe('M50 34L150 24');
});

test('a week with no score is a gap in the line', async () => {
  expect(await drawSafety([10, 10, null, 10, 10])).toBe('M50 14L150 14M350 14L450 14');
});

test('a score of zero is drawn', async () => {
  expect(await drawSafety([10, 0, 10])).toBe('M50 14L150 114L250 14');
});
