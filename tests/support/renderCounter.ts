// React reports each commit to the hook that its developer tools install. Import this file before the renderer.

/** React sets this flag on a fiber whose component ran. */
const PERFORMED_WORK = 1;

let commits = [];

function getComponentName({ type }) {
  return type.displayName || type.name || type.render?.name || "Anonymous";
}

function collectRenderedNames(fiber, names) {
  if (fiber.type && fiber.flags & PERFORMED_WORK)
    names.push(getComponentName(fiber));
  if (fiber.child !== fiber.alternate?.child)
    for (let child = fiber.child; child; child = child.sibling)
      collectRenderedNames(child, names);
  return names;
}

globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberRoot: (_rendererId, root) =>
    commits.push(collectRenderedNames(root.current, [])),
};

/** Returns the names of the components that rendered in each commit during `action`. */
export async function recordCommits(action) {
  commits = [];
  await action();
  return commits.filter((names) => names.length > 0);
}
