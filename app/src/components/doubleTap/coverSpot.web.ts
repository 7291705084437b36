import type { CoverSpot } from './coverSpot.types';

/** A second click would select the text that has appeared under the pointer, so this takes it. */
export const coverSpot: CoverSpot = ({ x, y }, { ms, points }) => {
  const cover = document.createElement('div');
  cover.style.cssText = `position: fixed; z-index: 9999; user-select: none; cursor: pointer;
    left: ${x - scrollX - points}px; top: ${y - scrollY - points}px; width: ${2 * points}px; height: ${2 * points}px`;
  cover.onmousedown = (event) => event.preventDefault();
  document.body.append(cover);
  setTimeout(() => cover.remove(), ms);
};
