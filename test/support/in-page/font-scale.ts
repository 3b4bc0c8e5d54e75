/**
 * Runs in the page. Enlarges text as a phone's font scale does, and gives the function that undoes it.
 * react-native-web drops the props that limit the scale, so they are read from React's tree.
 */
export function applyFontScale(fontScale) {
  const fiberOf = (element) =>
    element[Object.keys(element).find((key) => key.startsWith("__reactFiber"))];
  const isApp = Boolean(document.getElementById("root"));
  const enlarged = new Map();

  function scaleOf(element) {
    let fiber = fiberOf(element);
    if (!fiber) return isApp ? 1 : fontScale;
    while ((fiber = fiber.return) && typeof fiber.type !== "string") {
      const props = fiber.memoizedProps;
      if (props?.allowFontScaling === false) return 1;
      if (props?.maxFontSizeMultiplier)
        return Math.min(fontScale, props.maxFontSizeMultiplier);
    }
    return fontScale;
  }

  const holdsText = (element) =>
    element.matches("input, textarea") ||
    [...element.childNodes].some((node) => node instanceof Text);

  function enlarge() {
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

  if (isApp) {
    let top = fiberOf(document.querySelector("#root > *"));
    while (top.return) top = top.return;
    tellLayouts(top.stateNode.current);
  }
  enlarge();
  const observer = new MutationObserver(enlarge);
  observer.observe(document.body, { childList: true, subtree: true });

  return () => {
    observer.disconnect();
    for (const [element, sizes] of enlarged)
      Object.assign(element.style, sizes);
  };
}
