/**
 * Runs in the page. Enlarges text as a phone's font scale does, and gives the function that undoes it.
 * react-native-web drops the props that limit the scale, so they are read from React's tree.
 */
export function applyFontScale(fontScale) {
  const app = document.getElementById("root");
  const tree = () =>
    app?.[Object.keys(app).find((key) => key.startsWith("__reactContainer"))]
      .stateNode.current;
  const scales = new WeakMap();
  const enlarged = new Map();

  function readScales(fiber, inherited) {
    for (; fiber; fiber = fiber.sibling) {
      const { allowFontScaling, maxFontSizeMultiplier } =
        fiber.memoizedProps ?? {};
      const limit = allowFontScaling === false ? 1 : maxFontSizeMultiplier;
      const scale = limit ? Math.min(fontScale, limit) : inherited;
      if (fiber.stateNode instanceof Element)
        scales.set(fiber.stateNode, scale);
      readScales(fiber.child, scale);
    }
  }

  // In the app, what React did not draw is the map.
  const scaleOf = (element) => (app ? (scales.get(element) ?? 1) : fontScale);

  const holdsText = (element) =>
    element.matches("input, textarea") ||
    [...element.childNodes].some((node) => node instanceof Text);

  function enlarge() {
    readScales(tree(), fontScale);
    // All are measured before any grows, because sizes are inherited.
    const found = [...document.querySelectorAll("body :not(svg *)")]
      .filter((element) => !enlarged.has(element) && holdsText(element))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return [element, { fontSize, lineHeight }];
      });
    for (const [element, sizes] of found) {
      const { fontSize, lineHeight } = element.style;
      enlarged.set(element, { fontSize, lineHeight });
      for (const [name, size] of Object.entries(sizes))
        element.style[name] = `calc(${size} * ${scaleOf(element)})`;
    }
  }

  /** `useWindowDimensions` keeps the window in a state hook, until the next resize. */
  function tellLayouts(fiber) {
    for (; fiber; fiber = fiber.sibling) {
      for (let hook = fiber.memoizedState; hook; hook = hook.next) {
        if (!hook.queue?.dispatch || !hook.memoizedState?.fontScale) continue;
        hook.memoizedState.fontScale = fontScale;
        hook.queue.dispatch({ ...hook.memoizedState });
      }
      tellLayouts(fiber.child);
    }
  }

  tellLayouts(tree());
  enlarge();
  const observer = new MutationObserver(enlarge);
  observer.observe(document.body, { childList: true, subtree: true });

  return () => {
    observer.disconnect();
    for (const [element, sizes] of enlarged)
      Object.assign(element.style, sizes);
  };
}
