/** Runs in the page. Lists the texts that a box cuts off sideways, or that break within a word. */
export function findCutOff() {
  const SLACK = 1.5;
  const found = new Set();

  function isClipped(rect, element) {
    for (let box = element; box; box = box.parentElement) {
      const { overflowX, textOverflow } = getComputedStyle(box);
      const scrolls = ['auto', 'scroll'].includes(overflowX);
      const isForReaders = box.getBoundingClientRect().width <= 1;
      if (scrolls || isForReaders || textOverflow === 'ellipsis') return false;
      const { left, right } = box.getBoundingClientRect();
      const pokesOut = rect.left < left - SLACK || rect.right > right + SLACK;
      if (pokesOut && (overflowX !== 'visible' || box === document.body)) return true;
    }
    return false;
  }

  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const { currentNode: text } = texts;
    const element = text.parentElement;
    if (
      !element.checkVisibility({ opacityProperty: true }) ||
      element.closest('.leaflet-container')
    )
      continue;
    for (const { 0: word, index } of text.data.matchAll(/[\p{L}\d]+/gu)) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const [rect, ...rest] = range.getClientRects();
      const isBroken = rest.some(({ top }) => top > rect.top) && element.offsetWidth > 1;
      const mayBreak = text.data.includes('@');
      if (rect && ((isBroken && !mayBreak) || isClipped(rect, element))) found.add(text.data);
    }
  }
  if (document.documentElement.scrollWidth > innerWidth) found.add('The page scrolls sideways');
  return [...found];
}
