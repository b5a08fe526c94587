import { screen, waitFor } from '@testing-library/react-native';

/** A native view that has no role or text to find it by, such as a map. */
export function findLastView(type) {
  return waitFor(() => {
    const view = screen.container.queryAll((element) => element.type === type).at(-1);
    expect(view).toBeDefined();
    return view;
  });
}
