// React reports each commit to the hook that its developer tools install. Jest loads this file before the renderer.

/** React sets this flag on a fiber whose component ran. */
const PERFORMED_WORK = 1;

/** Undefined until a test records. */
let commits;

function getComponentName({ type }) {
  return type.displayName || type.name || type.render?.name || "Anonymous";
}

/** The navigator gives a screen's component `navigation` and `route`, and nothing else. */
function isCoveredScreen({ memoizedProps: props }) {
  return (
    Object.keys(props ?? {}).join() === "navigation,route" &&
    !props.navigation.isFocused()
  );
}

function collectRenders(fiber, renders, isParentCovered = false) {
  const isCovered = isParentCovered || isCoveredScreen(fiber);
  if (fiber.type && fiber.flags & PERFORMED_WORK)
    renders.push({ name: getComponentName(fiber), isCovered });
  if (fiber.child !== fiber.alternate?.child)
    for (let child = fiber.child; child; child = child.sibling)
      collectRenders(child, renders, isCovered);
  return renders;
}

globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberRoot: (_rendererId, root) =>
    commits?.push(collectRenders(root.current, [])),
};

/** Returns the components that rendered in each commit during `action`. */
export async function recordCommits(action) {
  commits = [];
  await action();
  return commits.filter((names) => names.length > 0);
}
