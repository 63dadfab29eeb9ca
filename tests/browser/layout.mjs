/** Text in mid-fade has no settled colour. Spinners never finish. */
export const fadesOver = (page) =>
  page.waitForFunction(() =>
    document.getAnimations().every(({ effect }) => effect.getTiming().iterations === Infinity),
  );

// The functions below run inside the page.

/** Doubles every font size that the app has set, as a browser's text-only zoom does. */
export function doubleTextSize() {
  const zoom = document.getElementById('zoom') ?? document.head.appendChild(document.createElement('style'));
  Object.assign(zoom, { id: 'zoom', textContent: '' });
  const rules = [...document.querySelectorAll('[dir], input, select, textarea, span')].map(
    (element, index) => {
      element.dataset.zoom = index;
      return `[data-zoom="${index}"] { font-size: ${2 * parseFloat(getComputedStyle(element).fontSize)}px !important }`;
    },
  );
  zoom.textContent = rules.join('\n');
}

/** Text of the uppermost screen that is cut off at the side, that overlaps other text, or that breaks a number. */
export function layoutFaults() {
  const screen = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.getElementById('root');
  const ancestor = (element, test) =>
    !element || test(getComputedStyle(element)) ? element : ancestor(element.parentElement, test);

  const texts = [];
  const walker = document.createTreeWalker(screen, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { currentNode: node } = walker;
    const element = node.parentElement;
    // Notes are shortened on purpose, chips scroll sideways, and a toast floats over the page.
    const exempt =
      ancestor(element, (style) => style.textOverflow === 'ellipsis' || style.overflowX === 'auto') ||
      element.closest('[data-testid=toast]');
    if (exempt || !node.data.trim() || !element.checkVisibility()) continue;
    const range = new Range();
    const brokenNumber = [...node.data.matchAll(/\d+(,\d{3})+/g)].find(({ 0: number, index }) => {
      // At 200% text, hundreds of billions in a sentence are wider than a small phone, and have to wrap.
      if (number.length > 14 && node.length > number.length + 4) return false;
      range.setStart(node, index);
      range.setEnd(node, index + number.length);
      return range.getClientRects().length > 1;
    });
    range.selectNode(node);
    texts.push({
      brokenNumber,
      text: node.data,
      lines: [...range.getClientRects()],
      clip: ancestor(element, (style) => style.overflowX !== 'visible').getBoundingClientRect(),
      scroller: ancestor(element, (style) => style.overflowY === 'auto'),
    });
  }

  const cross = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > 2 &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 2;
  return texts.flatMap(({ text, lines, clip, scroller, brokenNumber }, index) => [
    ...(brokenNumber ? [`"${text}" breaks inside ${brokenNumber[0]}`] : []),
    ...(lines.some(({ left, right }) => left < clip.left - 1 || right > clip.right + 1)
      ? [`"${text}" is cut off`]
      : []),
    ...texts
      .slice(index + 1)
      .filter(
        (other) =>
          other.scroller === scroller && other.lines.some((line) => lines.some((own) => cross(own, line))),
      )
      .map((other) => `"${text}" overlaps "${other.text}"`),
  ]);
}
