/** The fiber flag that React sets on a component whose function ran. */
const PERFORMED_WORK_FLAG = 1;

let renderCounts = {};

function countRenders(fiber) {
  if (fiber.flags & PERFORMED_WORK_FLAG && typeof fiber.type === 'function') {
    renderCounts[fiber.type.name] = (renderCounts[fiber.type.name] ?? 0) + 1;
    return;
  }
  // React reuses the fibers of a subtree that it skipped, with the flags of an earlier commit.
  if (fiber.child === fiber.alternate?.child) return;
  for (let child = fiber.child; child; child = child.sibling) countRenders(child);
}

// The renderer looks for the React DevTools hook when it loads, so import this module before any that renders.
globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberRoot: (_rendererId, root) => countRenders(root.current),
};

/** Returns how often each component rendered during `action`, leaving out those below one that rendered too. */
export async function recordRenders(action) {
  renderCounts = {};
  await action();
  return renderCounts;
}
