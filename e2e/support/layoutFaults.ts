// These run inside the page, so they may use nothing from outside their own bodies.

/** Controls that are smaller than a thumb. */
export function smallControls(phone: HTMLElement): string[] {
  const THUMB = 44;
  const roles = ['button', 'link', 'radio', 'switch', 'checkbox', 'slider', 'tab'];
  const controls = ['a', 'button', 'input', 'textarea', ...roles.map((role) => `[role=${role}]`)].join();
  return [...phone.querySelectorAll<HTMLElement>(controls)]
    .filter(
      (control) =>
        control.checkVisibility({ visibilityProperty: true }) && !control.closest('[aria-hidden=true]'),
    )
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < THUMB)
    .map((control) => `too small: ${control.ariaLabel ?? control.innerText}`);
}

/** Words that are broken across lines, or cut off by a box that does not scroll to them. */
export function clippedText(phone: HTMLElement): string[] {
  const SLACK = 1.5;
  const LONGEST_WHOLE_WORD = 14;
  const faults = new Set<string>();
  const texts = document.createTreeWalker(phone, NodeFilter.SHOW_TEXT);
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    const parent = text.parentElement;
    if (!parent?.checkVisibility({ visibilityProperty: true }) || parent.closest('[aria-hidden=true]'))
      continue;
    for (const { 0: word, index } of (text.textContent ?? '').matchAll(/[\p{L}\p{N},.’]+/gu)) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      if (range.getClientRects().length > 1 && word.length <= LONGEST_WHOLE_WORD)
        faults.add(`broken: ${word}`);
      const { left, right, top, bottom } = range.getBoundingClientRect();
      const middle = (top + bottom) / 2;
      let [scrollsAcross, scrollsDown] = [false, false];
      for (let box: HTMLElement | null = parent; box && phone.contains(box); box = box.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(box);
        scrollsAcross ||= overflowX === 'auto';
        scrollsDown ||= overflowY === 'auto';
        if (overflowX === 'visible' && box !== phone) continue;
        const edge = box.getBoundingClientRect();
        const isCutAcross = !scrollsAcross && (left < edge.left - SLACK || right > edge.right + SLACK);
        const isCutDown = !scrollsDown && (middle < edge.top || middle > edge.bottom);
        if (isCutAcross || isCutDown) faults.add(`cut off: ${text.textContent?.slice(0, 60)}`);
      }
    }
  }
  return [...faults];
}
