/**
 * Runs in the page. Lists the text that leaves its box or the screen, or breaks inside a word.
 * What scrolls into view, ends in an ellipsis or lies on the map is fine.
 */
export function findCutText() {
  const SLACK = 1.5;
  // A longer word is someone's own, and may have to break.
  const WORD = /(?<!\S)[\p{L}\d]{2,14}(?=[.,:?!]?(\s|$))/gu;

  function rectsOf(node, from = 0, to = node.length) {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  function* boxesAround(node) {
    for (let box = node.parentElement; box !== document.body;) {
      yield [box, getComputedStyle(box)];
      box = box.parentElement;
    }
  }

  /** The letters themselves, without the line's leading or a space at its end. */
  function inkOf(node) {
    const rects = [...node.data.matchAll(/\S+/g)].flatMap((word) =>
      rectsOf(node, word.index, word.index + word[0].length),
    );
    const middles = rects.map(({ top, bottom }) => (top + bottom) / 2);
    const half = parseFloat(getComputedStyle(node.parentElement).fontSize) / 2;
    return {
      left: Math.min(...rects.map(({ left }) => left)),
      right: Math.max(...rects.map(({ right }) => right)),
      top: Math.min(...middles) - half,
      bottom: Math.max(...middles) + half,
    };
  }

  function faultOf(node) {
    let ink = inkOf(node);
    let [scrollsAcross, scrollsDown, floats] = [false, false, false];
    const leaves = ({ left, right, top, bottom }) =>
      (!scrollsAcross &&
        (ink.left < left - SLACK || ink.right > right + SLACK)) ||
      (!scrollsDown && (ink.top < top - SLACK || ink.bottom > bottom + SLACK));

    for (const [box, style] of boxesAround(node)) {
      const rect = box.getBoundingClientRect();
      if (style.textOverflow === "ellipsis") {
        const isShortened = ink.right > rect.right + SLACK;
        if (isShortened && rect.width < 2.5 * parseFloat(style.fontSize))
          return "is shortened to nothing";
        ink = rect;
      }
      scrollsAcross ||= /auto|scroll/.test(style.overflowX);
      scrollsDown ||= /auto|scroll/.test(style.overflowY);
      const isDrawn =
        style.borderTopWidth !== "0px" ||
        style.backgroundColor !== "rgba(0, 0, 0, 0)";
      if (style.overflow !== "visible" && leaves(rect)) return "is cut off";
      if (isDrawn && !floats && leaves(rect)) return "spills out of its box";
      floats ||= style.position === "absolute";
    }
    if (leaves({ left: 0, right: innerWidth })) return "leaves the screen";

    for (const { 0: word, index } of node.data.matchAll(WORD)) {
      const [first, ...others] = rectsOf(node, index, index + word.length);
      if (others.some(({ top }) => top > first.top + SLACK))
        return `breaks inside "${word}"`;
    }
  }

  const faults = new Set();
  const nodes = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node; (node = nodes.nextNode());) {
    const isShown =
      node.data.trim() &&
      node.parentElement.checkVisibility({ opacityProperty: true }) &&
      !node.parentElement.closest(
        "[aria-hidden=true], .leaflet-container, textarea",
      );
    const fault = isShown && faultOf(node);
    if (fault) faults.add(`"${node.data.trim().slice(0, 40)}" ${fault}`);
  }
  return [...faults];
}
