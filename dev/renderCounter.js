// Counts renders through the hook that React offers to its developer tools. A
// renderer reads that hook when it loads, so this module must be evaluated first.

// The fiber flag by which React DevTools recognises a render.
const PERFORMED_WORK_FLAG = 1;

let activeCounts = null;

// Host views, providers and `memo` wrappers have no function of their own.
function getComponentName({ type }) {
  const component = type?.render ?? type;
  return typeof component === 'function'
    ? type.displayName || component.name || 'Anonymous'
    : null;
}

function countFiber(fiber, counts) {
  const name = getComponentName(fiber);
  // eslint-disable-next-line no-bitwise -- `flags` is a bit set.
  if (name !== null && fiber.flags & PERFORMED_WORK_FLAG) {
    counts.renderCount++;
    counts.countsByName[name] = (counts.countsByName[name] ?? 0) + 1;
  }
  // A skipped subtree shares its fibers with the previous commit.
  if (fiber.child !== fiber.alternate?.child) {
    for (let child = fiber.child; child !== null; child = child.sibling) {
      countFiber(child, counts);
    }
  }
}

const hook = (global.__REACT_DEVTOOLS_GLOBAL_HOOK__ ??= {
  supportsFiber: true,
  renderers: new Map(),
  inject: () => 0,
});
const { onCommitFiberRoot } = hook;
hook.onCommitFiberRoot = (rendererId, root, ...otherArguments) => {
  onCommitFiberRoot?.call(hook, rendererId, root, ...otherArguments);
  if (activeCounts !== null) {
    activeCounts.commitCount++;
    countFiber(root.current, activeCounts);
  }
};

/**
 * Returns a function that stops counting and returns
 * `{ commitCount, renderCount, countsByName }`. Library components count too.
 */
export function startRenderCount() {
  const counts = { commitCount: 0, renderCount: 0, countsByName: {} };
  activeCounts = counts;
  return () => {
    activeCounts = null;
    return counts;
  };
}

// For the browser's console.
global.startRenderCount = startRenderCount;
