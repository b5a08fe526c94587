import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

/** Draws outside the app's own tree, as the system would, until `remove` is called. */
export function showOverApp(draw: (remove: () => void) => ReactNode): void {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  root.render(
    draw(() => {
      root.unmount();
      container.remove();
    }),
  );
}
