import { SWIPE_SLOP } from '../../src/ui/motion';

/** A finger that has dragged a row does not also press it. A mouse would, as the row moves with it. */
export function treatMouseAsFinger(): void {
  let start = { x: 0, y: 0 };
  window.addEventListener('pointerdown', (event) => (start = event), { capture: true });
  window.addEventListener('click', dropAfterDrag, { capture: true });

  function dropAfterDrag(click: MouseEvent): void {
    const isByKeyboard = click.detail === 0;
    const distance = Math.hypot(click.x - start.x, click.y - start.y);
    if (!isByKeyboard && distance > SWIPE_SLOP) click.stopPropagation();
  }
}
