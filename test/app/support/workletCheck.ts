import { scheduleOnRN } from 'react-native-worklets';

/**
 * Lists what would fail if `worklet` ran on a phone's UI thread: calls to functions that are not worklets.
 * Jest and browsers run worklets on the JS thread, where such calls succeed.
 */
export function listUiThreadFaults(worklet, visited = new Set()) {
  // Only the library's native build marks this function as a worklet.
  if (worklet === scheduleOnRN) return [];
  if (!worklet.__workletHash) return [`${worklet.name} is not a worklet`];
  const { code, location } = worklet.__initData;
  if (visited.has(worklet) || location?.includes('node_modules')) return [];
  visited.add(worklet);
  return Object.entries(worklet.__closure)
    .filter(([name]) => new RegExp(`(?<![.\\w])${name}\\(`).test(code))
    .flatMap(([name, value]) =>
      value ? listUiThreadFaults(value, visited) : [`${name} is captured before it is defined`],
    );
}
