/** Runs in the page, so it holds all that it needs. Lists what is cut off, or too small for a thumb. */
export function layoutFaults() {
  const TOUCH = 44;
  const SLACK = 1;
  const CONTROLS = 'a, button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=tab]';
  const front = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const faults = new Set();

  for (const control of front.querySelectorAll<HTMLElement>(CONTROLS)) {
    const { offsetWidth: width, offsetHeight: height } = control;
    if (control.checkVisibility() && Math.min(width, height) < TOUCH)
      faults.add(`"${control.ariaLabel ?? control.textContent}" is a target of ${width}×${height}`);
  }

  /** Whether a word lies outside one of the boxes around it, with no way to scroll to it. */
  function escapes(word, { left, right, top, height }, element) {
    let [across, down] = [true, true];
    for (let holder = element; front.contains(holder); holder = holder.parentElement) {
      const { overflowX, overflowY, textOverflow, display } = getComputedStyle(holder);
      // A name or a description may end in an ellipsis. An exact amount may not.
      if (textOverflow === 'ellipsis' && !/₦[\d,]+\.\d\d/.test(word)) return false;
      if (display === 'contents' || display === 'inline') continue;
      across &&= overflowX !== 'auto';
      down &&= overflowY !== 'auto';
      const box = holder.getBoundingClientRect();
      if (across && (left < box.left - SLACK || right > box.right + SLACK)) return true;
      if (down && (top + height / 2 < box.top || top + height / 2 > box.bottom)) return true;
    }
    return false;
  }

  const texts = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
  const range = new Range();
  for (let node = texts.nextNode(); node; node = texts.nextNode()) {
    for (const { 0: word, index } of node.textContent.matchAll(/[^\s–/-]+/g)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const [first, ...rest] = [...range.getClientRects()].filter(({ width }) => width > 0);
      if (rest.some(({ top }) => top > first.top + first.height / 2))
        faults.add(`"${word}" is split over lines`);
      else if (first && escapes(word, first, node.parentElement))
        faults.add(`"${node.textContent}" overflows`);
    }
  }
  return [...faults];
}
